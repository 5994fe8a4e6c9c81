import * as v from 'valibot';
import { ROW_SCHEMAS } from './schemas';
import type { FeedEndpoint, FeedItem, FeedList } from './types';

export const MAX_ROW_COUNT = 5000;

/**
 * Validates `body` row by row, and skips and counts invalid rows. Of duplicate ids, the last wins.
 * Throws when `body` is not an array, exceeds MAX_ROW_COUNT, or has rows but no valid one.
 */
export function parseFeed<Endpoint extends FeedEndpoint>(
  endpoint: Endpoint,
  body: unknown,
): FeedList<Endpoint> {
  if (!Array.isArray(body)) {
    throw new Error(`/${endpoint}: expected a JSON array, received type ${typeof body}`);
  }
  if (body.length > MAX_ROW_COUNT) {
    throw new Error(`/${endpoint}: ${body.length} rows exceed the limit of ${MAX_ROW_COUNT}`);
  }

  const itemsById = new Map<string, FeedItem<Endpoint>>();
  const firstIssuePerRow: v.BaseIssue<unknown>[] = [];
  for (const row of body) {
    const result = v.safeParse(ROW_SCHEMAS[endpoint], row);
    if (result.success) itemsById.set(result.output.id, result.output);
    else firstIssuePerRow.push(result.issues[0]);
  }

  const [firstIssue] = firstIssuePerRow;
  if (firstIssue && itemsById.size === 0) {
    const fieldName = v.getDotPath(firstIssue) ?? 'row';
    throw new Error(`/${endpoint}: no valid row. Row 1, ${fieldName}: ${firstIssue.message}`);
  }
  return { items: [...itemsById.values()], rejectedCount: firstIssuePerRow.length };
}
