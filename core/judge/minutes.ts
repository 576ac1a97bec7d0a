import {
  clipSpans,
  mergeSpans,
  subtractSpans,
  totalMs,
  type Span,
} from '../time/spans';
import { MINUTE } from '../time/units';
import { closeOf, type ShiftFacts } from './facts';
import { deducts, type DeductingKind } from '../schemas/flagKinds';
import type { JudgedPing } from './judgedPing';
import { pingsOnTrail, type JudgedFlag } from './trail';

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

function paidWindow(facts: ShiftFacts, now: number): Span | null {
  if (facts.clockInAt === null) {
    return null;
  }
  const close = closeOf(facts);
  const from = Math.max(facts.clockInAt, facts.startAt);
  const to = Math.min(close.by === 'auto' ? now : close.at, facts.endAt);
  return from < to ? { from, to } : null;
}

/** Takes the shift's standing flags. For an active shift these are running figures. */
export function minutesOf(
  facts: ShiftFacts,
  flags: readonly Pick<JudgedFlag, 'kind' | 'openedAt' | 'closedAt'>[],
  now: number,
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
  const verified = subtractSpans([window], lost);
  const verifiedMin = roundToMinutes(totalMs(verified));
  return {
    window,
    lost,
    verified,
    verifiedMin,
    deductedMin: roundToMinutes(totalMs([window])) - verifiedMin,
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
  { window, lost }: Minutes,
): Unconfirmed {
  if (!window) {
    return { unconfirmed: [], unconfirmedMin: 0 };
  }
  const unknown = pingsOnTrail(facts, pings).flatMap((ping, index, all) =>
    ping.verdict === 'unknown'
      ? [{ from: ping.at, to: all[index + 1]?.at ?? window.to }]
      : [],
  );
  const unconfirmed = subtractSpans(
    clipSpans(mergeSpans(unknown), window),
    lost,
  );
  return { unconfirmed, unconfirmedMin: roundToMinutes(totalMs(unconfirmed)) };
}
