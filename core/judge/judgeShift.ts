import type { LiveState } from '../schemas/live';
import type { ShiftStatus } from '../schemas/shift';
import type { Span } from '../time/spans';
import { SECOND } from '../time/units';
import { clockInDueAt, excuseFlags } from './excuses';
import {
  clockInOpensAt,
  type Close,
  closeOf,
  isStillToCome,
  type ShiftFacts,
} from './facts';
import { LONE_PING_MS, SILENCE_MS } from './limits';
import { missedCheckFlags } from './presence';
import {
  awayFlags,
  continuesRun,
  flagOf,
  isBreach,
  isSilent,
  isWeak,
  type JudgedFlag,
  mayBeGpsError,
  runUntil,
  type Trail,
} from './trail';

export interface Judgement {
  status: ShiftStatus;
  /** Null unless completed. */
  close: Close | null;
  /** Oldest first. */
  flags: JudgedFlag[];
  /** Time that was added to the shift after the phone had stopped. */
  untracked: Span[];
  /** Null when the shift is not on the live map. */
  liveState: LiveState | null;
  /** The first instant at which time alone changes any of the above. */
  nextDeadline: number | null;
}

/** "More than" a limit first holds one millisecond past it. */
const justAfter = (instant: number) => instant + 1;

const byOpening = (flags: JudgedFlag[]) =>
  flags.sort((a, b) => a.openedAt - b.openedAt);

const firstAfter = (now: number, instants: number[]) =>
  instants.some(instant => instant > now)
    ? Math.min(...instants.filter(instant => instant > now))
    : null;

function mockFlags({ mockedSince }: Trail, closedAt: number | null) {
  if (mockedSince === null) {
    return [];
  }
  const to = closedAt === null ? null : Math.max(mockedSince, closedAt);
  return [flagOf('mock_location', mockedSince, to)];
}

const faceFlags = ({ faceMismatchesAt = [] }: ShiftFacts) =>
  faceMismatchesAt.map(at => flagOf('face_mismatch', at, at));

function judgeUnstarted(
  facts: ShiftFacts,
  trail: Trail,
  now: number,
): Judgement {
  const dueAt = clockInDueAt(facts);
  const isOver = now > facts.endAt;
  const closedAt = isOver ? facts.endAt : null;
  const flags = [...mockFlags(trail, closedAt), ...faceFlags(facts)];
  if (facts.cancelled) {
    const waiting = trail.mockedSince !== null && !isOver;
    return {
      status: 'cancelled',
      close: null,
      flags: byOpening(flags),
      untracked: [],
      liveState: null,
      nextDeadline: waiting ? justAfter(facts.endAt) : null,
    };
  }
  if (Math.min(now, facts.endAt, facts.endedAt ?? now) > dueAt) {
    flags.push(flagOf('missed_clock_in', dueAt, closedAt));
  }
  const opensAt = clockInOpensAt(facts);
  return {
    status: isOver ? 'missed' : 'scheduled',
    close: null,
    flags: byOpening(flags),
    untracked: [],
    liveState:
      now >= opensAt && !isOver && facts.endedAt === null
        ? 'not_clocked_in'
        : null,
    nextDeadline: firstAfter(now, [
      opensAt,
      justAfter(dueAt),
      justAfter(facts.endAt),
    ]),
  };
}

function clockInFlags(facts: ShiftFacts, clockInAt: number) {
  const dueAt = clockInDueAt(facts);
  const flags: JudgedFlag[] = [];
  if (clockInAt > dueAt) {
    flags.push(flagOf('missed_clock_in', dueAt, clockInAt));
  }
  if (facts.sharedDevice) {
    flags.push(flagOf('shared_device', clockInAt, clockInAt));
  }
  if (facts.newDevice) {
    flags.push(flagOf('new_device', clockInAt, clockInAt));
  }
  return flags;
}

/** The flags that no ping has ended, as of `until`. */
function lastingFlags(
  facts: ShiftFacts,
  trail: Trail,
  lastAt: number,
  until: number,
  closedAt: number | null,
) {
  const flags = [
    ...mockFlags(trail, closedAt),
    ...awayFlags(trail, closedAt),
    ...missedCheckFlags(facts, until, closedAt),
  ];
  const run = runUntil(trail, until);
  if (run && trail.run && isBreach(run, facts)) {
    flags.push({
      ...flagOf('aor_breach', run.from, closedAt),
      // While it lasts the mark follows pings alone, and needs no deadline.
      possiblyGpsError:
        closedAt === null
          ? mayBeGpsError(trail.run, lastAt)
          : mayBeGpsError(run, closedAt),
    });
  }
  if (isSilent(trail, until)) {
    flags.push(flagOf('stale_location', lastAt, closedAt));
  }
  if (trail.weak && isWeak(trail.weak)) {
    flags.push(flagOf('weak_location', trail.weak.from, closedAt));
  }
  return flags;
}

/** When the latest outside ping, standing alone, would outlast the grace time. */
function breachDeadlines(facts: ShiftFacts, { run, last }: Trail) {
  if (!run || last?.verdict !== 'outside' || isBreach(run, facts)) {
    return [];
  }
  const leftMs = facts.graceSec * SECOND - run.stoodMs;
  return leftMs < LONE_PING_MS ? [justAfter(last.at + leftMs)] : [];
}

function liveStateOf(trail: Trail, now: number): LiveState {
  if (isSilent(trail, now)) {
    return 'stale';
  }
  return trail.run ? 'outside' : 'on_post';
}

/** A shift's status and flags at `now`. The same evidence always gives the same. */
export function judgeShift(
  facts: ShiftFacts,
  trail: Trail,
  now: number,
): Judgement {
  if (facts.clockInAt === null) {
    return judgeUnstarted(facts, trail, now);
  }
  const lastAt = trail.last?.at ?? facts.clockInAt;
  const close = closeOf(facts);
  const flags = [
    ...clockInFlags(facts, facts.clockInAt),
    ...faceFlags(facts),
    ...trail.closed,
  ];

  if (isStillToCome(close, now)) {
    flags.push(...lastingFlags(facts, trail, lastAt, now, null));
    return {
      status: 'active',
      close: null,
      ...excuseFlags(facts, byOpening(flags)),
      liveState: liveStateOf(trail, now),
      nextDeadline: firstAfter(now, [
        ...breachDeadlines(facts, trail),
        ...missedCheckFlags(facts, close.at, null).map(flag =>
          justAfter(flag.openedAt),
        ),
        justAfter(lastAt + SILENCE_MS),
        close.at,
      ]),
    };
  }

  flags.push(...lastingFlags(facts, trail, lastAt, close.at, close.at));
  // A guard whose shift was cut short may have worked on past the close.
  const wasCutShort = (facts.formerly?.endAt ?? 0) > facts.endAt;
  if (close.by === 'auto' && !wasCutShort) {
    flags.push(flagOf('missed_clock_out', close.at, close.at));
  }
  return {
    status: 'completed',
    close,
    ...excuseFlags(facts, byOpening(flags)),
    liveState: null,
    nextDeadline: null,
  };
}

interface Excursion {
  since: number;
  /** It has outlasted the grace time, and is deducting. */
  inBreach: boolean;
  /** How long a guard who is still outside at `now` has to get back. */
  graceLeftMs: number;
}

/** Null unless there is a run that has not ended. */
export function excursionAt(
  facts: ShiftFacts,
  trail: Trail,
  now: number,
): Excursion | null {
  const run = runUntil(trail, now);
  const ifStillOutside = runUntil(trail, now, 'outside');
  if (!run || !ifStillOutside) {
    return null;
  }
  const usedMs = continuesRun(ifStillOutside, facts, now)
    ? ifStillOutside.stoodMs
    : 0;
  return {
    since: run.from,
    inBreach: isBreach(run, facts),
    graceLeftMs: Math.max(0, facts.graceSec * SECOND - usedMs),
  };
}
