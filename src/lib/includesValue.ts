/** `Array.includes` as a type guard, for feed values that may or may not be a known key. */
export function includesValue<Value extends string>(
  values: readonly Value[],
  value: string,
): value is Value {
  return values.some((knownValue) => knownValue === value);
}
