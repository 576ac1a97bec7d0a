import { clockInOpensAt } from '@guard/core/judge/facts';
import type { Shift } from '@guard/core/schemas/shift';

/** As much of a shift as the live map knows too. */
export type ActedShift = Omit<
  Shift,
  'cancelReason' | 'endedHow' | 'endNote' | 'afterMove' | 'claimedBy'
>;

export type ShiftAction = 'relieve' | 'vouch' | 'extend' | 'end';

/** In the form that core's rules take. */
export const instantsOf = (shift: ActedShift) => ({
  status: shift.status,
  startAt: Date.parse(shift.startAt),
  endAt: Date.parse(shift.endAt),
  clockInAt: shift.clockInAt ? Date.parse(shift.clockInAt) : null,
  endedAt: shift.endedAt ? Date.parse(shift.endedAt) : null,
});

/** What a commander can do once a shift's clock-in has opened. Before that, it is only edited. */
export function actionsOn(shift: ActedShift, now: number) {
  const times = instantsOf(shift);
  if (now < clockInOpensAt(times)) {
    return [];
  }
  const isActive = shift.status === 'active';
  const canChange = shift.status !== 'cancelled' && !shift.overridden;
  const closedLate =
    (shift.closedBy === 'auto' || shift.closedBy === 'clock_out') &&
    Date.parse(shift.closedAt ?? shift.endAt) > times.endAt;
  const offered: [ShiftAction, boolean][] = [
    [
      'relieve',
      canChange && !shift.relieverName && (isActive || now <= times.endAt),
    ],
    ['vouch', true],
    ['extend', canChange && !shift.endedAt && (isActive || closedLate)],
    ['end', isActive],
  ];
  return offered.filter(([, holds]) => holds).map(([action]) => action);
}

export interface ActionDialogProps {
  shift: ActedShift;
  onChanged?: () => void;
  onClose: () => void;
}
