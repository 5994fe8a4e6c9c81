/**
 * A flag, or a code point with its combining marks, skin tones, tag characters and joined emoji.
 * Hermes has no Intl.Segmenter.
 */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gsu;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The longest prefix of at most `maxLength` UTF-16 code units that splits no character. */
export function truncateText(text: string, maxLength: number): string {
  let prefix = '';
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    if (prefix.length + grapheme.length > maxLength) break;
    prefix += grapheme;
  }
  return prefix.trimEnd();
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
