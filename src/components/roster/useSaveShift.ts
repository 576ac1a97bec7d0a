import type { Shift } from '@guard/core/schemas/shift';
import { shiftsApi } from '../../redux/endpoints/shifts';
import type { PlannedShift } from './shiftForm';

const FIELDS = ['postId', 'memberId', 'startAt', 'endAt'] as const;

/** Saves a new shift, its repeats or an edit, and resolves to how many shifts that was. */
export function useSaveShift(edited?: Shift) {
  const [create] = shiftsApi.useCreateShiftMutation();
  const [createRepeated] = shiftsApi.useCreateRepeatedShiftsMutation();
  const [update] = shiftsApi.useUpdateShiftMutation();

  return async ({ repeat, ...shift }: PlannedShift) => {
    if (repeat) {
      const { items } = await createRepeated({
        body: { ...shift, repeat },
      }).unwrap();
      return items.length;
    }
    if (edited) {
      // Only what changed, so that another commander's change to the rest stands.
      const changed = FIELDS.filter(field => shift[field] !== edited[field]);
      const body = Object.fromEntries(
        changed.map(field => [field, shift[field]]),
      );
      await update({ params: { id: edited.id }, body }).unwrap();
    } else {
      await create({ body: shift }).unwrap();
    }
    return 1;
  };
}
