/** Caches `compute` per argument, for as long as the returned function is referenced. */
export function memoizeByText<Value>(compute: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, { value: Value }>();
  return (text) => {
    let entry = cache.get(text);
    if (!entry) {
      entry = { value: compute(text) };
      cache.set(text, entry);
    }
    return entry.value;
  };
}
