/** The national prefix in "+421 (0)2 …", which is not dialled after a country code. */
const BRACKETED_TRUNK_PREFIX = /\(\s*0\s*\)/;

/** Reduces `text` to digits and a leading `+`. Never adds a prefix, so short numbers stay intact. */
export function normalizePhoneNumber(text: string): string {
  const isInternational = /^\D*\+/.test(text);
  if (!isInternational) return text.replace(/\D/g, '');
  return `+${text.replace(BRACKETED_TRUNK_PREFIX, '').replace(/\D/g, '')}`;
}
