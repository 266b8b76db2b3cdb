/** Puts off the work until it is first asked for, and keeps the result. */
export function once<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}
