const DIGIT_GROUPINGS = [
  /^(\+421)(2)(\d{2})(\d{3})(\d{3})$/,
  /^(\+\d{3})(\d{3})(\d{3})(\d{3})$/,
  /^(0\d{3})(\d{3})(\d{3})$/,
  /^(\d{2})(\d{3})$/,
];

/** Groups the digits of a normalised number as is customary in Slovakia, in every language, with no-break spaces. */
export function formatPhoneNumber(phoneNumber: string): string {
  const match = DIGIT_GROUPINGS.map((grouping) => grouping.exec(phoneNumber)).find(Boolean);
  return match ? match.slice(1).join('\u00A0') : phoneNumber;
}
