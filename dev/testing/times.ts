/** Runs `make` that many times at once. */
export function times<Result>(
  count: number,
  make: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}
