import type { ShiftStatus } from '../schemas/shift';

/** A shift has a timesheet line once it is over. A cancelled one needs a claim. */
export const hasLine = (status: ShiftStatus) =>
  status === 'completed' || status === 'missed';
