interface Cache<Key, Value> {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
}

/** `cache` is a Map or a WeakMap. */
export function getOrCreate<Key, Value>(cache: Cache<Key, Value>, key: Key, createValue: () => Value): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}
