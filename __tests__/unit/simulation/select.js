/** Maps any non-negative `index` to one of `items`, or to undefined if there is none. */
export function selectItem(items, index) {
  return items[index % items.length];
}
