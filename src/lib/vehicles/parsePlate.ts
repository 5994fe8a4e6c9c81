export const MIN_PLATE_LENGTH = 2;
export const MAX_PLATE_LENGTH = 10;

export type PlateError = 'length' | 'characters';

const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

export function parsePlate(text: string): { plate: string } | { error: PlateError } {
  const plate = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .normalize('NFC');

  if (plate.length < MIN_PLATE_LENGTH || plate.length > MAX_PLATE_LENGTH)
    return { error: 'length' };
  const hasInvalidCharacter = /[^\p{L}0-9 -]/u.test(plate);
  const hasOnlySeparators = /^[ -]+$/.test(plate);
  return hasInvalidCharacter || hasOnlySeparators ? { error: 'characters' } : { plate };
}
