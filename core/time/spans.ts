/** A stretch of time that includes its start and excludes its end. */
export interface Span {
  from: number;
  to: number;
}

export const totalMs = (spans: readonly Span[]) =>
  spans.reduce((sum, span) => sum + span.to - span.from, 0);

/** The part of each span within `bounds`; those with none are left out. */
export const clipSpans = <S extends Span>(spans: readonly S[], bounds: Span) =>
  spans
    .map(span => ({
      ...span,
      from: Math.max(span.from, bounds.from),
      to: Math.min(span.to, bounds.to),
    }))
    .filter(span => span.from < span.to);

/** The same time, in order, with no spans that overlap or touch. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const previous = merged[merged.length - 1];
    if (previous && from <= previous.to) {
      previous.to = Math.max(previous.to, to);
    } else if (from < to) {
      merged.push({ from, to });
    }
  }
  return merged;
}

/** The time in `spans` that is not in `holes`, in order. */
export function subtractSpans(
  spans: readonly Span[],
  holes: readonly Span[],
): Span[] {
  const mergedHoles = mergeSpans(holes);
  const left: Span[] = [];
  for (const span of mergeSpans(spans)) {
    let { from } = span;
    for (const hole of mergedHoles) {
      if (hole.from < span.to && hole.to > from) {
        left.push({ from, to: hole.from });
        from = hole.to;
      }
    }
    left.push({ from, to: span.to });
  }
  return left.filter(piece => piece.from < piece.to);
}

/** The time that is in both, in order. */
export const intersectSpans = (a: readonly Span[], b: readonly Span[]) =>
  subtractSpans(a, subtractSpans(a, b));
