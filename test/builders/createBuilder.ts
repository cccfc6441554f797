/** Returns a function that builds `defaults` with some fields replaced. */
export function createBuilder<Value>(defaults: Value) {
  return (overrides: Partial<Value> = {}): Value => ({
    ...defaults,
    ...overrides,
  });
}

/** The only page of a cursor-paged list. */
export function buildPage<Item>(items: Item[]) {
  return { items, next_cursor: null };
}
