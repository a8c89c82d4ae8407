/** Computes a value on first use and keeps it, so that start-up pays only for what it needs. */
export function lazy<Value>(compute: () => Value): () => Value {
  let cached: { value: Value } | undefined;
  return () => (cached ??= { value: compute() }).value;
}
