import type { TFunction } from 'i18next';
import type { Formatter } from '@/i18n/createFormatter';
import { joinParts } from '@/lib/format/text';
import type { RestrictionEntry } from '@/lib/traffic/listRestrictions';
import { getRestrictionEnd } from '@/lib/traffic/restrictionPhase';

/** "Since 9:12 · until 15 Jan, 18:00". */
export function describeSchedule(
  t: TFunction,
  formatter: Formatter,
  { restriction, phase }: RestrictionEntry,
  now: number,
): string {
  const end = getRestrictionEnd(restriction);
  const startTime = formatter.formatTime(restriction.startsAt, now);
  return joinParts([
    t(phase === 'active' ? 'traffic.since' : 'traffic.from', { time: startTime }),
    end === null
      ? t('traffic.endUnknown')
      : t(phase === 'ended' ? 'traffic.endedAt' : 'traffic.until', {
          time: formatter.formatTime(end, now),
        }),
  ]);
}
