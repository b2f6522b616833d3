/** The cache is never evicted, so keep the result only for the duration of one task. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new Map<Key, Value>();
  return (key) => {
    let value = valueByKey.get(key);
    if (value === undefined) {
      value = compute(key);
      valueByKey.set(key, value);
    }
    return value;
  };
}
