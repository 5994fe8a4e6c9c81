/** Returns a function that creates the value at its first call and then reuses it. */
export function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
