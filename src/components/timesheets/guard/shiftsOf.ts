import type { TimesheetLine } from '@guard/core/schemas/line';
import type { GuardTimesheet } from '../../../services/timesheets/records';

export interface ListedShift {
  /** As it now stands, with whatever came after a lock. */
  line: TimesheetLine;
  /** What the period pays. A line that came after the lock has none. */
  paid?: TimesheetLine;
}

/** Newest first. */
export function shiftsOf({ lines, lateLines }: GuardTimesheet): ListedShift[] {
  const current = new Map(
    [...lines, ...lateLines].map(line => [line.id, line]),
  );
  return [...current.values()]
    .sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt))
    .map(line => ({ line, paid: lines.find(({ id }) => id === line.id) }));
}
