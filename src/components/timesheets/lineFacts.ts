import { roundToMinutes } from '@guard/core/judge/minutes';
import type { Deduction, TimesheetLine } from '@guard/core/schemas/line';
import type { Statement } from '@guard/core/schemas/statement';

export const sumOf = <Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** A claim that would add nothing needs no decision. */
export const openClaimsOf = ({ claims }: Pick<TimesheetLine, 'claims'>) =>
  claims.filter(claim => claim.claimedMin > 0);

/** With no override to take up a minute of rounding, this does, so that the sum adds up. */
export const paidElsewhereOf = (line: TimesheetLine) =>
  line.overrideKind ? line.paidElsewhereMin : line.verifiedMin - line.paidMin;

/** Only a move takes part of a shift off the schedule. */
export const wasMoved = (shift: TimesheetLine | Statement) =>
  shift.status !== 'cancelled' &&
  shift.scheduledMin <
    roundToMinutes(Date.parse(shift.endAt) - Date.parse(shift.startAt));

/** The deductions that HR can still give back. */
export const returnableOf = ({ overrideKind, deductions }: TimesheetLine) =>
  overrideKind === 'minutes' || overrideKind === 'times'
    ? []
    : deductions.flatMap(({ flagId, ...deduction }) =>
        flagId && !deduction.givenBack ? [{ ...deduction, flagId }] : [],
      );

/** Unpaid, and under no claim that is accepted or waits for HR. */
export const isClaimable = (
  { from, to, givenBack }: Deduction,
  { claims }: Pick<TimesheetLine, 'claims'>,
) =>
  !givenBack &&
  !claims
    // The phone's own claim may have gaps between its ends.
    .filter(claim => claim.source !== 'phone' && claim.state !== 'declined')
    .some(claim => claim.from <= from && claim.to >= to);

/** HR's reason for the override, unless a claim's decision already gives it. */
export const untoldReasonOf = ({ claims, overrideReason }: TimesheetLine) =>
  claims.some(claim => claim.decisionReason === overrideReason)
    ? null
    : overrideReason;
