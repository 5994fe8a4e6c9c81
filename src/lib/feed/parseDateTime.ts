import { DAY_MS, MINUTE_MS } from '@/lib/time';

const ISO_DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)$/i;

/**
 * Converts an ISO 8601 datetime to UTC, in the format of `Date.toISOString`. Returns undefined for
 * an impossible date, and for a time without an offset, which may be UTC or Slovak time.
 */
export function parseDateTime(text: string): string | undefined {
  const match = ISO_DATE_TIME.exec(text.trim());
  if (!match) return undefined;

  // Engines agree on this format only. Some roll 30 February over, which changes the day.
  const milliseconds = match[4] ? match[4].padEnd(3, '0').slice(0, 3) : '000';
  const timeText = `${match[2]}:${match[3] ?? '00'}.${milliseconds}`;
  const isEndOfDay = timeText === '24:00:00.000';
  const wallClockText = `${match[1]}T${isEndOfDay ? '00:00:00.000' : timeText}Z`;
  const wallClock = new Date(wallClockText);
  if (wallClock.getUTCDate() !== Number(wallClockText.slice(8, 10))) return undefined;

  const offsetSign = match[5];
  if (offsetSign === undefined && !isEndOfDay) return wallClockText;
  const offsetMs = (Number(match[6] ?? 0) * 60 + Number(match[7] ?? 0)) * MINUTE_MS;
  const wallClockMs = wallClock.getTime() + (isEndOfDay ? DAY_MS : 0);
  return new Date(wallClockMs + (offsetSign === '+' ? -offsetMs : offsetMs)).toISOString();
}
