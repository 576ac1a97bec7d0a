import { timingRefusal } from '@guard/core/judge/admission';
import { clockInOpensAt, closeOf } from '@guard/core/judge/facts';
import type { ClockKind } from '@guard/core/schemas/attendanceEvent';
import { DAY, HOUR } from '@guard/core/time/units';
import type { Position } from '../position/position';
import { awaitsHandover, factsOf, isOpen, type DutyShift } from './dutyShift';
import type { Duty } from './dutyStore';
import { readinessAt, type Readiness } from './readiness';

/** How long Home keeps showing a shift that is over. */
const RECENT_FOR = 8 * HOUR;
/** A shift that opens this soon matters more than the one just gone. */
const SOON = 2 * HOUR;

export interface ClockAction {
  shift: DutyShift;
  event: ClockKind;
  readiness: Readiness;
}

export interface ClockStep extends ClockAction {
  /** `clock_out` once the shift's end has come; a guard may clock out before. */
  kind: 'clock_in' | 'on_duty' | 'clock_out';
  /** A second shift that can be clocked now, as at a handover. */
  other: ClockAction | null;
}

export type NextStep =
  | { kind: 'loading' }
  | { kind: 'unavailable' }
  | { kind: 'no_shift' }
  | { kind: 'too_early'; shift: DutyShift; opensAt: number }
  | { kind: 'missed'; shift: DutyShift }
  | { kind: 'done'; shift: DutyShift }
  | ClockStep;

/** The event that the shift takes at `now`, if any. */
export function eventDue(shift: DutyShift, now: number): ClockKind | null {
  if (isOpen(shift, now)) {
    return 'clock_out';
  }
  return timingRefusal(factsOf(shift), 'clock_in', now) ? null : 'clock_in';
}

/** Shifts whose clock-in has not opened yet, earliest first. */
export const upcomingShifts = (duty: Duty, now: number) =>
  duty.shifts.filter(
    shift =>
      shift.clockInAt === null && !shift.endedAt && now < clockInOpensAt(shift),
  );

/**
 * Lower comes first. A clock-in that can be made now leads, because each minute
 * that it waits past the start is unpaid, while a late clock-out costs nothing.
 * At a handover none is needed.
 */
function urgencyOf({ shift, event, readiness }: ClockAction, now: number) {
  const ready = readiness.kind === 'ready';
  const running = now >= shift.startAt && now < shift.endAt;
  if (event === 'clock_in') {
    return ready ? 0 : running ? 2 : 5;
  }
  if (awaitsHandover(shift, now)) {
    return 6;
  }
  if (now >= shift.endAt) {
    return ready ? 1 : 4;
  }
  return 3;
}

function clockStep(actions: ClockAction[], now: number): ClockStep | null {
  const [first, other = null] = actions.sort(
    (a, b) => urgencyOf(a, now) - urgencyOf(b, now),
  );
  if (!first) {
    return null;
  }
  const onDuty = first.event === 'clock_out' && now < first.shift.endAt;
  return { ...first, kind: onDuty ? 'on_duty' : first.event, other };
}

const overAt = (shift: DutyShift) =>
  shift.clockInAt === null
    ? (shift.endedAt ?? shift.endAt)
    : closeOf(factsOf(shift)).at;

/** What Home tells the guard to do. */
export function nextStep(
  duty: Duty,
  position: Position,
  now: number,
): NextStep {
  const { agency, shifts } = duty;
  if (!agency) {
    return { kind: duty.status === 'failed' ? 'unavailable' : 'loading' };
  }
  // Of two open shifts the earlier closes by itself.
  const handedOver = shifts.filter(shift => isOpen(shift, now)).slice(0, -1);
  const actions = shifts.flatMap(shift => {
    const event = handedOver.includes(shift) ? null : eventDue(shift, now);
    const { aor } = shift.post;
    const readiness = () =>
      readinessAt(aor, agency.accuracyLimitM, position, now);
    return event ? [{ shift, event, readiness: readiness() }] : [];
  });
  const step = clockStep(actions, now);
  if (step) {
    return step;
  }

  const upcoming = upcomingShifts(duty, now);
  const [next] = upcoming;
  const opensAt = next ? clockInOpensAt(next) : Infinity;
  const last = shifts.filter(shift => !upcoming.includes(shift)).at(-1);
  if (last && now - overAt(last) < RECENT_FOR && opensAt - now > SOON) {
    return { kind: last.clockInAt === null ? 'missed' : 'done', shift: last };
  }
  return next && opensAt - now <= DAY
    ? { kind: 'too_early', shift: next, opensAt }
    : { kind: 'no_shift' };
}
