import type { ShiftStatus } from '../schemas/shift';
import { mergeSpans } from '../time/spans';

interface RosteredShift {
  startAt: number;
  endAt: number;
  endedAt: number | null;
  status: ShiftStatus;
}

/** The guard's time that a shift holds: none once cancelled, and none after it was ended. */
export const heldSpans = ({
  startAt,
  endAt,
  endedAt,
  status,
}: RosteredShift) =>
  status === 'cancelled'
    ? []
    : mergeSpans([{ from: startAt, to: Math.min(endAt, endedAt ?? endAt) }]);
