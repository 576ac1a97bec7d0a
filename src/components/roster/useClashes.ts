import type { Shift } from '@guard/core/schemas/shift';
import { skipToken } from '@reduxjs/toolkit/query';
import { shiftsApi } from '../../redux/endpoints/shifts';
import type { PlannedShift } from './shiftForm';

/** The guard's other shifts that the plan overlaps. If asking fails, saving still refuses a clash. */
export function useClashes(plan: PlannedShift | undefined, edited?: Shift) {
  const { currentData } = shiftsApi.useShiftClashesQuery(
    plan ? { body: { ...plan, exceptShiftId: edited?.id } } : skipToken,
  );
  return (plan && currentData?.items) ?? [];
}
