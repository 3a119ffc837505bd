/** Returns a record with the same keys as record and the results of transform as values. */
export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  transform: (value: Value, key: Key) => Result,
): Record<Key, Result> {
  const entries = (Object.keys(record) as Key[]).map((key) => [key, transform(record[key], key)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}
