import type { ShiftStatus } from '../schemas/shift';

/** A shift has a timesheet line once it is over, unless it was cancelled. */
export const hasLine = (status: ShiftStatus) =>
  status === 'completed' || status === 'missed';
