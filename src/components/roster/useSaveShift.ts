import type { Shift } from '@guard/core/schemas/shift';
import { useFormat } from '../../hooks/useFormat';
import { patternsApi } from '../../redux/endpoints/patterns';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { seriesChangeOf } from './series';
import type { PlannedShift } from './shiftForm';

/** Saves a new shift, its repeats or an edit, and resolves to how many shifts that was. */
export function useSaveShift(opened?: Shift) {
  const { zone } = useFormat();
  const [create] = shiftsApi.useCreateShiftMutation();
  const [createRepeated] = shiftsApi.useCreateRepeatedShiftsMutation();
  const [update] = shiftsApi.useUpdateShiftMutation();
  const [changeFollowing] = patternsApi.useChangeFollowingMutation();

  return async (plan: PlannedShift, edited: Partial<PlannedShift>) => {
    const { repeat, following, ...shift } = plan;
    if (repeat) {
      const { items } = await createRepeated({
        body: { ...shift, repeat },
      }).unwrap();
      return { saved: items.length };
    }
    if (opened && following) {
      const body = seriesChangeOf(opened, plan, zone);
      return changeFollowing({ body }).unwrap();
    }
    if (opened) {
      await update({ params: { id: opened.id }, body: edited }).unwrap();
    } else {
      await create({ body: shift }).unwrap();
    }
    return { saved: 1 };
  };
}
