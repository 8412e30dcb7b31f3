/** Defers `build` to the first call, so that importing the airport list costs nothing at start-up. */
export function lazy<T extends object | string>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
