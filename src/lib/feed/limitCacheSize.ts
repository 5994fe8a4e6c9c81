/** Android cannot read back a stored value above about 2 MB, and user records share its 6 MB. */
const MAX_CACHE_BYTES = 1_500_000;
/** Bytes reserved for the cache's own fields and for the separators between entries. */
const ENVELOPE_BYTES = 1000;

/** Leaves out the largest entries until the JSON of the rest fits in `MAX_CACHE_BYTES`. */
export function limitCacheSize<Entry>(entries: Entry[]): Entry[] {
  const encoder = new TextEncoder();
  const measuredEntries = entries
    .map((entry) => ({ entry, byteCount: encoder.encode(JSON.stringify(entry)).length }))
    .sort((first, second) => first.byteCount - second.byteCount);

  const keptEntries: Entry[] = [];
  let totalBytes = ENVELOPE_BYTES;
  for (const { entry, byteCount } of measuredEntries) {
    totalBytes += byteCount;
    if (totalBytes <= MAX_CACHE_BYTES) keptEntries.push(entry);
  }
  return keptEntries;
}
