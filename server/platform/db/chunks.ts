/** Slices of `items`. One statement takes at most 32,766 parameters. */
export function* chunksOf<Item>(items: readonly Item[], size = 500) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
