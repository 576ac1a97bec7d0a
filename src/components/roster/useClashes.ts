import type { Shift } from '@guard/core/schemas/shift';
import { SECOND } from '@guard/core/time/units';
import { skipToken } from '@reduxjs/toolkit/query';
import { useIsInView } from '../../hooks/useIsInView';
import { shiftsApi } from '../../redux/endpoints/shifts';
import type { PlannedShift } from './shiftForm';

type Plan = Pick<PlannedShift, 'memberId' | 'startAt' | 'endAt'>;

/** A colleague may clear a clash while the form is open. */
const RECHECK_AFTER = 3 * SECOND;

const { useQueryState, useQuerySubscription } =
  shiftsApi.endpoints.shiftClashes;

/** The guard's other shifts that the plan overlaps. If asking fails, saving still refuses a clash. */
export function useClashes(plan: Plan | undefined, edited?: Shift) {
  const asked = plan
    ? { body: { ...plan, exceptShiftId: edited?.id } }
    : skipToken;
  const { currentData, error } = useQueryState(asked);
  const clashes = (plan && !error && currentData?.items) || [];
  const isBlocked = useIsInView() && clashes.length > 0;
  useQuerySubscription(asked, {
    pollingInterval: isBlocked ? RECHECK_AFTER : 0,
  });
  return clashes;
}
