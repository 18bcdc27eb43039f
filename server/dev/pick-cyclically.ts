/** The item at `index`, wrapping around at the end of `items`. */
export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}
