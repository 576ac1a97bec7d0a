import { shiftsApi } from '../../redux/endpoints/shifts';
import type { PlannedShift } from './shiftForm';

/** Saves a new shift, its repeats or an edit, and resolves to how many shifts that was. */
export function useSaveShift(id?: string) {
  const [create] = shiftsApi.useCreateShiftMutation();
  const [createRepeated] = shiftsApi.useCreateRepeatedShiftsMutation();
  const [update] = shiftsApi.useUpdateShiftMutation();

  return async (
    { repeat, ...shift }: PlannedShift,
    edited: Partial<PlannedShift>,
  ) => {
    if (repeat) {
      const { items } = await createRepeated({
        body: { ...shift, repeat },
      }).unwrap();
      return items.length;
    }
    if (id) {
      await update({ params: { id }, body: edited }).unwrap();
    } else {
      await create({ body: shift }).unwrap();
    }
    return 1;
  };
}
