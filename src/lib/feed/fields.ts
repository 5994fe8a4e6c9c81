import * as v from 'valibot';
import { normalizePhoneNumber } from '@/lib/contacts/phoneNumber';
import { parseDateTime } from './parseDateTime';

type Field<Output> = v.GenericSchema<unknown, Output>;

const MAX_KM = 999;
/** A comma is always a decimal comma: no valid km or coordinate has a thousands separator. */
const DECIMAL_TEXT = /^\s*[+-]?\d+(?:[.,]\d+)?\s*$/;
const ROAD_NAME = /^([A-Z])[\s-]*(\d+)([A-Z]?)$/;
const CANONICAL_ROAD_NAME = /^[A-Z]\d+[a-z]?$/;
const BOOLEANS_BY_TEXT = new Map([
  ['true', true],
  ['false', false],
  ['1', true],
  ['0', false],
]);

// Each converter returns a value that it cannot convert unchanged, so the next schema rejects it.

function convertNumber(value: unknown): unknown {
  const isDecimalText = typeof value === 'string' && DECIMAL_TEXT.test(value);
  return isDecimalText ? Number(value.replace(',', '.')) : value;
}

function convertBoolean(value: unknown): unknown {
  if (typeof value !== 'string' && typeof value !== 'number') return value;
  return BOOLEANS_BY_TEXT.get(String(value).trim().toLowerCase()) ?? value;
}

/** JSON.parse rounds larger integers, which could merge two ids. */
function convertId(value: unknown): unknown {
  return Number.isSafeInteger(value) ? String(value) : value;
}

function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

function normalizeRoad(text: string): string {
  const road = text.toUpperCase();
  const match = ROAD_NAME.exec(road);
  return match ? `${match[1]}${match[2]}${match[3]!.toLowerCase()}` : road;
}

function foldKey(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

/** Returns a lookup that ignores letter case, spaces, dashes and underscores. */
function createKeyLookup<Key extends string>(
  keys: readonly Key[],
): (text: string) => Key | undefined {
  const keysByFoldedText = new Map(keys.map((key) => [foldKey(key), key]));
  return (text) => keysByFoldedText.get(foldKey(text));
}

/**
 * Skips `field` for a value that it would return unchanged. Without a JIT compiler, the steps of a
 * pipe cost more than the checks in them, and most values need no conversion.
 */
function addFastPath<Output>(
  isNormalized: (value: unknown) => boolean,
  field: Field<Output>,
): Field<Output> {
  const acceptAnyValue = v.custom<Output>(() => true);
  return v.lazy((value) => (isNormalized(value) ? acceptAnyValue : field));
}

function isTrimmedText(value: unknown): boolean {
  return typeof value === 'string' && value !== '' && value === value.trim();
}

function createNumberField(minValue: number, maxValue: number): Field<number> {
  const isInRange = (value: unknown): boolean =>
    typeof value === 'number' && value >= minValue && value <= maxValue;
  const message = `Expected a number from ${minValue} to ${maxValue}`;
  return addFastPath(
    isInRange,
    v.pipe(v.unknown(), v.transform(convertNumber), v.custom<number>(isInRange, message)),
  );
}

/** An absent field, null and a blank string all become null. */
export function createNullableField<Output>(
  field: Field<Output>,
): v.OptionalSchema<Field<Output | null>, null> {
  const nullField = v.pipe(
    v.unknown(),
    v.transform(() => null),
  );
  return v.optional(
    v.lazy((value) => (isBlank(value) ? nullField : field)),
    null,
  );
}

/** Rejects a value that is not in `keys`. */
export function createEnumField<Key extends string>(keys: readonly Key[]): Field<Key> {
  const findKey = createKeyLookup(keys);
  return addFastPath(
    (value) => keys.includes(value as Key),
    v.pipe(
      v.string(),
      v.transform((text) => findKey(text) ?? text),
      v.picklist(keys),
    ),
  );
}

/** Null, and a string that is not in `keys`, become `fallbackKey`. */
export function createFallbackEnumField<Key extends string>(
  keys: readonly Key[],
  fallbackKey: NoInfer<Key>,
): Field<Key> {
  const findKey = createKeyLookup(keys);
  return addFastPath(
    (value) => keys.includes(value as Key),
    v.pipe(
      v.nullable(v.string(), ''),
      v.transform((text) => findKey(text) ?? fallbackKey),
    ),
  );
}

/** Keeps a string that is not in `keys`. */
export function createOpenEnumField(keys: readonly string[]): Field<string> {
  const findKey = createKeyLookup(keys);
  return v.pipe(
    requiredTextField,
    v.transform((text) => findKey(text) ?? text),
  );
}

/** Keeps strings that are not in `keys`, and drops blank and repeated ones. */
export function createOpenEnumListField(keys: readonly string[]): Field<string[]> {
  const findKey = createKeyLookup(keys);
  return v.pipe(
    v.array(textField),
    v.transform((texts) => [
      ...new Set(texts.filter(Boolean).map((text) => findKey(text) ?? text)),
    ]),
  );
}

export const textField = addFastPath(isTrimmedText, v.pipe(v.string(), v.trim()));
export const requiredTextField = v.pipe(v.string(), v.trim(), v.nonEmpty());
export const idField = addFastPath(
  isTrimmedText,
  v.pipe(v.unknown(), v.transform(convertId), requiredTextField),
);
export const roadField = addFastPath(
  (value) => typeof value === 'string' && CANONICAL_ROAD_NAME.test(value),
  v.pipe(requiredTextField, v.transform(normalizeRoad)),
);
export const booleanField = v.pipe(v.unknown(), v.transform(convertBoolean), v.boolean());
export const kmField = createNumberField(0, MAX_KM);
export const latitudeField = createNumberField(-90, 90);
export const longitudeField = createNumberField(-180, 180);

export const dateTimeField = v.pipe(
  v.string(),
  v.transform(parseDateTime),
  v.string('Expected an existing ISO 8601 date and time with a UTC offset'),
);

export const imageUrlField = v.pipe(
  textField,
  v.regex(/^https?:\/\/[^\s/]/i, 'Expected an http or https URL'),
);

/** A JSON number is rejected, because it has lost any leading zero or plus sign. */
export const phoneField = v.pipe(
  v.string(),
  v.transform(normalizePhoneNumber),
  // A Slovak toll-free number is dialled in national form only.
  v.transform((phoneNumber) => phoneNumber.replace(/^(?:\+|00)421800/, '0800')),
  v.regex(/^\+?\d{3,15}$/, 'Expected a phone number of 3 to 15 digits'),
);
