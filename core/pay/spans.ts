/** Includes `from` and excludes `to`. */
export interface Span {
  from: number;
  to: number;
}

export const lengthOf = (spans: readonly Span[]) =>
  spans.reduce((sum, { from, to }) => sum + to - from, 0);

/** The same time in order, with nothing empty, touching or overlapping. */
export function merge(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = merged[merged.length - 1];
    if (last && from <= last.to) {
      last.to = Math.max(last.to, to);
    } else if (from < to) {
      merged.push({ from, to });
    }
  }
  return merged;
}

export function subtract(spans: readonly Span[], cuts: readonly Span[]) {
  const holes = merge(cuts);
  return merge(spans).flatMap(({ from, to }) => {
    const kept: Span[] = [];
    let next = from;
    for (const hole of holes.filter(cut => cut.from < to && cut.to > from)) {
      kept.push({ from: next, to: hole.from });
      next = hole.to;
    }
    return [...kept, { from: next, to }].filter(span => span.from < span.to);
  });
}

export const intersect = (spans: readonly Span[], others: readonly Span[]) =>
  subtract(spans, subtract(spans, others));

/** The first `length` milliseconds of the spans, taken in the order given. */
export function take(spans: readonly Span[], length: number): Span[] {
  let left = length;
  return spans.flatMap(({ from, to }) => {
    const taken = Math.min(left, to - from);
    left -= taken;
    return taken > 0 ? [{ from, to: from + taken }] : [];
  });
}
