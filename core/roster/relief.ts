import type { ShiftStatus } from '../schemas/shift';
import { SHIFT_MIN_LENGTH } from '../schemas/shiftLength';
import type { ShiftTimes } from './repeat';

/** Between its start and its end, or clocked in to. Such a shift stays with its guard. */
export const isUnderWay = (
  shift: ShiftTimes & { status: ShiftStatus; clockInAt: number | null },
  now: number,
) =>
  shift.status === 'active' ||
  (now <= shift.endAt && (now >= shift.startAt || shift.clockInAt !== null));

export const reliefEndAt = (shift: ShiftTimes, expectedAt: number) =>
  Math.max(shift.endAt, expectedAt + SHIFT_MIN_LENGTH);
