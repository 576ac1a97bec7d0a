import { z } from 'zod';
import type { Verdict } from '../geofence/aor';
import { SECOND } from '../time/units';
import { isOnTrail, type ShiftFacts } from './facts';
import { FLAG_KINDS, type FlagKind } from '../schemas/flagKinds';
import { proximityOf, type JudgedPing } from './judgedPing';
import {
  JUMP,
  LONE_PING_MS,
  SILENCE_MS,
  WEAK_SIGNAL_MS,
  WEAK_STREAK_MS,
} from './limits';

/** Raise it with any change to the fold: stored trails are then folded afresh. */
export const TRAIL_VERSION = 2;

const judgedFlagSchema = z.object({
  kind: z.enum(FLAG_KINDS),
  openedAt: z.number(),
  closedAt: z.number().nullable(),
  possiblyGpsError: z.boolean(),
});
export type JudgedFlag = z.infer<typeof judgedFlagSchema>;

const runEndSchema = z.object({
  at: z.number(),
  possiblyGpsError: z.boolean(),
});
type RunEnd = z.infer<typeof runEndSchema>;

/** Outside pings with no sign of a return between them. */
const runSchema = z.object({
  from: z.number(),
  lastAt: z.number(),
  /** What its pings stood, up to the trail's latest ping. */
  stoodMs: z.number(),
  unknownMs: z.number(),
  /** One of its pings was further out than its own accuracy. */
  clearlyOutside: z.boolean(),
  /** It began further out than the guard could have travelled. */
  jumped: z.boolean(),
  /** While the latest pings are near: how it ends if they keep coming. */
  nearEnd: runEndSchema.nullable(),
});
type Run = z.infer<typeof runSchema>;

/** A shift's pings, folded. It is plain JSON, and holds no ping but the latest. */
export const trailSchema = z.object({
  version: z.literal(TRAIL_VERSION),
  /** Null until the clock-in. */
  last: z
    .object({
      at: z.number(),
      verdict: z.enum(['inside', 'outside', 'unknown']),
    })
    .nullable(),
  /** The latest inside ping, the clock-in included. */
  insideAt: z.number(),
  run: runSchema.nullable(),
  /** While the latest pings are far and in no breach: the first of them. */
  farSince: z.number().nullable(),
  /** Unknown pings with no inside ping between them. */
  weak: z.object({ from: z.number(), lastAt: z.number() }).nullable(),
  mockedSince: z.number().nullable(),
  /** Flags that a later ping has closed. */
  closed: z.array(judgedFlagSchema),
});
export type Trail = z.infer<typeof trailSchema>;

export const flagOf = (
  kind: FlagKind,
  openedAt: number,
  closedAt: number | null,
): JudgedFlag => ({ kind, openedAt, closedAt, possiblyGpsError: false });

export const isBreach = (run: Run, facts: ShiftFacts) =>
  run.stoodMs > facts.graceSec * SECOND;

export const isSilent = ({ last }: Trail, at: number) =>
  last !== null && at - last.at > SILENCE_MS;

/** The run once the latest ping has lasted until `at`, where `next` follows it. */
export function runUntil(trail: Trail, at: number, next?: Verdict): Run | null {
  const { run, last } = trail;
  if (!run || !last) {
    return null;
  }
  const gap = Math.max(0, at - last.at);
  if (last.verdict === 'unknown') {
    return gap > SILENCE_MS ? run : { ...run, unknownMs: run.unknownMs + gap };
  }
  const confirmed = next === 'outside' && gap <= SILENCE_MS;
  const stood = confirmed ? gap : Math.min(gap, LONE_PING_MS);
  return { ...run, stoodMs: run.stoodMs + stood };
}

/** Whether an outside ping at `at` would add to this run, not start another. */
export const continuesRun = (run: Run, facts: ShiftFacts, at: number) =>
  isBreach(run, facts) || at - run.lastAt <= SILENCE_MS;

/** `run.unknownMs` must have been counted up to `until`. */
export const mayBeGpsError = (run: Run, until: number) =>
  run.jumped || !run.clearlyOutside || 2 * run.unknownMs > until - run.from;

export const isWeak = (weak: NonNullable<Trail['weak']>) =>
  weak.lastAt - weak.from > WEAK_SIGNAL_MS;

/** The flag that the latest far pings make, if they span long enough. */
export const awayFlags = (
  { farSince, last }: Trail,
  closedAt: number | null,
) =>
  farSince !== null && last && last.at - farSince > WEAK_STREAK_MS
    ? [flagOf('probably_away', farSince, closedAt)]
    : [];

function extendRun(
  run: Run | null,
  facts: ShiftFacts,
  ping: JudgedPing,
  insideAt: number,
): Run {
  const { at, mocked = false, accuracyM = 0 } = ping;
  const outsideM = ping.outsideM ?? 0;
  // A mocked ping is no error of the GPS, wherever it lies.
  const clearlyOutside = mocked || outsideM > accuracyM;
  if (run && continuesRun(run, facts, at)) {
    return {
      ...run,
      lastAt: at,
      clearlyOutside: run.clearlyOutside || clearlyOutside,
      nearEnd: null,
    };
  }
  const reachM = JUMP.baseM + (JUMP.perSecondM * (at - insideAt)) / SECOND;
  return {
    from: at,
    lastAt: at,
    stoodMs: 0,
    unknownMs: 0,
    clearlyOutside,
    jumped: !mocked && outsideM > reachM,
    nearEnd: null,
  };
}

const endOf = (run: Run, at: number): RunEnd => ({
  at,
  possiblyGpsError: mayBeGpsError(run, at),
});

/** The run after this ping. If that ends a breach, the flag is added to `ended`. */
function advanceRun(
  trail: Trail,
  facts: ShiftFacts,
  ping: JudgedPing,
  ended: JudgedFlag[],
): Run | null {
  const { at, verdict } = ping;
  const run = runUntil(trail, at, verdict);
  if (verdict === 'outside') {
    return extendRun(run, facts, ping, trail.insideAt);
  }
  if (!run) {
    return null;
  }
  let end = endOf(run, at);
  if (verdict === 'unknown') {
    if (proximityOf(ping) !== 'near') {
      return { ...run, nearEnd: null };
    }
    end = run.nearEnd ?? end;
    if (at - end.at <= WEAK_STREAK_MS) {
      return { ...run, nearEnd: end };
    }
  }
  if (isBreach(run, facts)) {
    ended.push({
      ...flagOf('aor_breach', run.from, end.at),
      possiblyGpsError: end.possiblyGpsError,
    });
  }
  return null;
}

function advance(trail: Trail, facts: ShiftFacts, ping: JudgedPing): Trail {
  const { at, verdict } = ping;
  const ended: JudgedFlag[] = [];
  let { insideAt, farSince, weak, mockedSince } = trail;

  if (trail.last && isSilent(trail, at)) {
    ended.push(flagOf('stale_location', trail.last.at, at));
  }

  const run = advanceRun(trail, facts, ping, ended);

  // A run that is no breach by now is forgotten before far pings can make a flag.
  if (proximityOf(ping) === 'far' && !(run && isBreach(run, facts))) {
    farSince ??= at;
  } else if (farSince !== null) {
    ended.push(...awayFlags(trail, at));
    farSince = null;
  }

  if (verdict === 'unknown') {
    weak = { from: weak?.from ?? at, lastAt: at };
  } else if (verdict === 'inside') {
    if (weak && isWeak(weak)) {
      ended.push(flagOf('weak_location', weak.from, at));
    }
    weak = null;
    insideAt = at;
  }

  if (ping.mocked) {
    mockedSince ??= at;
  } else if (mockedSince !== null) {
    ended.push(flagOf('mock_location', mockedSince, at));
    mockedSince = null;
  }

  return {
    version: TRAIL_VERSION,
    last: { at, verdict },
    insideAt,
    run,
    farSince,
    weak,
    mockedSince,
    closed: ended.length > 0 ? [...trail.closed, ...ended] : trail.closed,
  };
}

/** False when the trail has moved past `at`, so that only `foldTrail` will do. */
export const isInOrder = (trail: Trail, facts: ShiftFacts, at: number) =>
  !isOnTrail(facts, at) ||
  (at > (trail.last?.at ?? Infinity) &&
    facts.mockedEventsAt.every(eventAt => eventAt <= at));

/** One step. A ping that is off the trail, or not in order, changes nothing. */
export const stepTrail = (trail: Trail, facts: ShiftFacts, ping: JudgedPing) =>
  isOnTrail(facts, ping.at) && isInOrder(trail, facts, ping.at)
    ? advance(trail, facts, ping)
    : trail;

/** The pings that count, in time order; of two at one time, the first given. */
export function pingsOnTrail<Ping extends JudgedPing>(
  facts: ShiftFacts,
  pings: readonly Ping[],
) {
  return pings
    .filter(ping => isOnTrail(facts, ping.at))
    .sort((a, b) => a.at - b.at)
    .filter((ping, index, sorted) => ping.at !== sorted[index - 1]?.at);
}

/** The trail from scratch, from pings in any order. Fold again when facts change. */
export function foldTrail(
  facts: ShiftFacts,
  pings: readonly JudgedPing[] = [],
): Trail {
  let trail: Trail = {
    version: TRAIL_VERSION,
    last: null,
    insideAt: 0,
    run: null,
    farSince: null,
    weak: null,
    mockedSince: null,
    closed: [],
  };
  let mockedEvents = facts.mockedEventsAt;
  // A mocked event is no ping: it opens its flag and touches nothing else.
  const noteMockedEventsBy = (at: number) => {
    if (mockedEvents.some(eventAt => eventAt <= at)) {
      const mockedSince = trail.mockedSince ?? Math.min(...mockedEvents);
      trail = { ...trail, mockedSince };
      mockedEvents = mockedEvents.filter(eventAt => eventAt > at);
    }
  };

  if (facts.clockInAt !== null) {
    const clockIn: JudgedPing = { at: facts.clockInAt, verdict: 'inside' };
    for (const ping of [clockIn, ...pingsOnTrail(facts, pings)]) {
      noteMockedEventsBy(ping.at);
      trail = advance(trail, facts, ping);
    }
  }
  noteMockedEventsBy(Infinity);
  return trail;
}
