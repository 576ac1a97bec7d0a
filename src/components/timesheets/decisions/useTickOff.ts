import type { TimesheetLine } from '@guard/core/schemas/line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '../../../services/api/failureText';
import { toast } from '../../feedback/toast';
import { useDecisions } from './useDecisions';

/** Ticks lines off or puts them back, and says how it went. */
export function useTickOff() {
  const { t } = useTranslation('timesheets');
  const { setReviewed } = useDecisions();
  const [isSaving, setSaving] = useState(false);

  async function tickOff(lines: TimesheetLine[], reviewed = true) {
    setSaving(true);
    try {
      const saved = await setReviewed(lines, reviewed);
      const changed = saved.filter(line => reviewed && line.needsReview).length;
      if (changed > 0) {
        toast.info(t('review.changedMeanwhile', { count: changed }));
      } else {
        toast.success(
          t(reviewed ? 'review.ticked' : 'review.reopened', {
            count: lines.length,
          }),
        );
      }
    } catch (error) {
      toast.error(failureText(error));
    }
    setSaving(false);
  }

  return { tickOff, isSaving };
}
