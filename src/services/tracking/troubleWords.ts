import { i18n } from '../../i18n/i18n';
import { trustedNow } from '../clock/trustedTime';
import { dutyStore } from '../duty/dutyStore';
import type { Tracking } from './tracker';

type Trouble = Exclude<Tracking['trouble'], 'storage_full' | null>;

/** What to do about a trouble and, in paid time only, what it costs. */
export function troubleWords(trouble: Trouble, shiftId: string) {
  const shift = dutyStore.get().shifts.find(({ id }) => id === shiftId);
  const now = trustedNow();
  const remedy = i18n.t(`tracking:trouble.${trouble}`);
  return shift && now >= shift.startAt && now < shift.endAt
    ? `${remedy} ${i18n.t('tracking:trouble.cost')}`
    : remedy;
}
