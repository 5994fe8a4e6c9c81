import { createFeedItem } from '../../../test-support/feedItems';
import {
  EMPTY_RESTRICTION_FILTER,
  getActiveRestrictions,
  listRestrictions,
  type RestrictionFilter,
} from './listRestrictions';

const NOW = Date.parse('2025-05-01T12:00:00Z');
const RESTRICTIONS = [
  createFeedItem('restrictions', { id: 'expired', endsAt: '2025-05-01T10:00:00.000Z' }),
  createFeedItem('restrictions', { id: 'ended', endsAt: '2025-05-01T11:50:00.000Z' }),
  createFeedItem('restrictions', { id: 'planned', startsAt: '2025-05-02T08:00:00.000Z' }),
  createFeedItem('restrictions', { id: 'low', severity: 'low', road: 'R1' }),
  createFeedItem('restrictions', { id: 'older', road: 'R1' }),
  createFeedItem('restrictions', { id: 'newer', startsAt: '2025-05-01T11:00:00.000Z' }),
];

function listIds(filter: RestrictionFilter): string[] {
  return listRestrictions(RESTRICTIONS, filter, NOW).map(({ restriction }) => restriction.id);
}

it('orders by phase, severity and start, and drops what ended over an hour ago', () => {
  expect(listIds(EMPTY_RESTRICTION_FILTER)).toEqual(['newer', 'older', 'low', 'planned', 'ended']);
});

it('filters by road and severity together', () => {
  expect(listIds({ road: 'R1', severities: ['high', 'medium'] })).toEqual(['older']);
});

it('counts neither planned nor ended restrictions as active', () => {
  const ids = getActiveRestrictions(RESTRICTIONS, NOW).map(({ id }) => id);

  expect(ids).toEqual(['low', 'older', 'newer']);
});
