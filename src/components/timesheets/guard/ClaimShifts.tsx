import Hand from 'lucide-react-native/icons/hand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import type { GuardTimesheet } from '../../../services/timesheets/records';
import { PillButton } from '../../buttons/PillButton';
import { ClaimDialog } from '../../claims/ClaimDialog';
import { isClaimable } from '../lineFacts';
import { shiftsOf } from './shiftsOf';

/** One claim for several shifts, as after days without a phone. */
export function ClaimShifts({ timesheet }: { timesheet: GuardTimesheet }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const shifts = shiftsOf(timesheet)
    .map(({ line }) => line)
    .filter(
      line =>
        line.paidMin < line.scheduledMin &&
        line.deductions.some(each => isClaimable(each, line)),
    )
    .map(line => ({
      ...line,
      id: line.shiftId,
      memberName: line.fullName,
      remark: t('claim.unpaid', {
        time: format.minutes(line.scheduledMin - line.paidMin),
      }),
    }));
  const [[first, ...others], setOffered] = useState<typeof shifts>([]);

  return (
    <>
      {shifts.length > 1 && (
        <PillButton
          variant="secondary"
          icon={Hand}
          label={t('claim.several')}
          onPress={() => setOffered(shifts)}
        />
      )}
      {first && (
        <ClaimDialog
          several
          shift={first}
          others={others}
          onClose={() => setOffered([])}
        />
      )}
    </>
  );
}
