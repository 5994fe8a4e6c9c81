const ISO_DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)$/i;
const MINUTE_MS = 60_000;

/**
 * Converts an ISO 8601 datetime to UTC, in the format of `Date.toISOString`. Returns undefined for
 * an impossible date, and for a time without an offset, which may be UTC or Slovak time.
 */
export function parseDateTime(text: string): string | undefined {
  const match = ISO_DATE_TIME.exec(text.trim());
  if (!match) return undefined;

  // Engines agree on this format only. Some roll 30 February over, which the round trip detects.
  const milliseconds = (match[4] ?? '').padEnd(3, '0').slice(0, 3);
  const wallClockText = `${match[1]}T${match[2]}:${match[3] ?? '00'}.${milliseconds}Z`;
  const wallClockMs = Date.parse(wallClockText);
  if (Number.isNaN(wallClockMs) || new Date(wallClockMs).toISOString() !== wallClockText) {
    return undefined;
  }

  const offsetSign = match[5];
  if (offsetSign === undefined) return wallClockText;
  const offsetMs = (Number(match[6]) * 60 + Number(match[7] ?? 0)) * MINUTE_MS;
  return new Date(wallClockMs + (offsetSign === '+' ? -offsetMs : offsetMs)).toISOString();
}
