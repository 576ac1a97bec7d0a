import { type DeductingKind, deducts } from '../schemas/flagKinds';
import {
  clipSpans,
  intersectSpans,
  mergeSpans,
  type Span,
  subtractSpans,
  totalMs,
} from '../time/spans';
import { MINUTE } from '../time/units';
import { closeOf, isStillToCome, type ShiftFacts } from './facts';
import type { JudgedPing } from './judgedPing';
import { type JudgedFlag, pingsOnTrail } from './trail';

/** The part of the paid window that one flag covers. */
interface DeductedSpan extends Span {
  kind: DeductingKind;
  /** With `kind`, this names the flag. */
  openedAt: number;
}

export interface Minutes {
  /** Null when no time can be paid. While the shift is active it ends now. */
  window: Span | null;
  /** A breach and a stale flag may overlap; that time is lost once. */
  lost: DeductedSpan[];
  verified: Span[];
  verifiedMin: number;
  deductedMin: number;
}

/** To the nearest minute, half up. */
export const roundToMinutes = (ms: number) => Math.round(ms / MINUTE);

export const minutesIn = (spans: readonly Span[]) =>
  roundToMinutes(totalMs(spans));

function paidWindow(facts: ShiftFacts, now: number): Span | null {
  if (facts.clockInAt === null) {
    return null;
  }
  const close = closeOf(facts);
  const from = Math.max(facts.clockInAt, facts.startAt);
  const to = Math.min(isStillToCome(close, now) ? now : close.at, facts.endAt);
  return from < to ? { from, to } : null;
}

/** Takes the shift's standing flags. For an active shift these are running figures. */
export function minutesOf(
  facts: ShiftFacts,
  flags: readonly Pick<JudgedFlag, 'kind' | 'openedAt' | 'closedAt'>[],
  now: number,
  untracked: readonly Span[] = [],
): Minutes {
  const window = paidWindow(facts, now);
  if (!window) {
    return { window, lost: [], verified: [], verifiedMin: 0, deductedMin: 0 };
  }
  const flagged = flags.flatMap(({ kind, openedAt, closedAt }) =>
    deducts(kind)
      ? [{ kind, openedAt, from: openedAt, to: closedAt ?? window.to }]
      : [],
  );
  const lost = clipSpans(flagged, window);
  const verified = subtractSpans([window], [...lost, ...untracked]);
  const verifiedMin = minutesIn(verified);
  return {
    window,
    lost,
    verified,
    verifiedMin,
    deductedMin: minutesIn(mergeSpans([...verified, ...lost])) - verifiedMin,
  };
}

export interface Unconfirmed {
  unconfirmed: Span[];
  unconfirmedMin: number;
}

/**
 * Verified time during which the latest ping was unknown. It is read from the
 * pings, because an indoor shift has too many such spans to keep in its trail.
 */
export function unconfirmedOf(
  facts: ShiftFacts,
  pings: readonly JudgedPing[],
  { window, verified }: Minutes,
): Unconfirmed {
  if (!window) {
    return { unconfirmed: [], unconfirmedMin: 0 };
  }
  const unknown = pingsOnTrail(facts, pings).flatMap((ping, index, all) =>
    ping.verdict === 'unknown'
      ? [{ from: ping.at, to: all[index + 1]?.at ?? window.to }]
      : [],
  );
  const unconfirmed = intersectSpans(unknown, verified);
  return { unconfirmed, unconfirmedMin: minutesIn(unconfirmed) };
}
