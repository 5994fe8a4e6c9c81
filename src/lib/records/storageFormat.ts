import * as v from 'valibot';
import { RECORD_SCHEMAS, type RecordName, type UserRecords } from './types';

const FORMAT_VERSION = 1;

export function serializeRecord(data: UserRecords[RecordName]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Null when `text` is corrupt or has a format version that this release does not know. */
export function parseRecord<Name extends RecordName>(
  name: Name,
  text: string,
): UserRecords[Name] | null {
  const envelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
  );
  const envelope = v.safeParse(envelopeSchema, text);
  const record = envelope.success ? v.safeParse(RECORD_SCHEMAS[name], envelope.output.data) : null;
  return record?.success ? record.output : null;
}
