import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ClaimShifts } from '../../components/timesheets/guard/ClaimShifts';
import { GuardPeriod } from '../../components/timesheets/guard/GuardPeriod';
import { ShiftsUnderWay } from '../../components/timesheets/guard/ShiftsUnderWay';
import { useGuardTimesheet } from '../../components/timesheets/useRecords';
import { useSession } from '../../hooks/useSession';

export function MyTimesheetScreen() {
  const { t } = useTranslation('timesheets');
  const { member } = useSession();
  const [periodId, setPeriodId] = useState<string>();
  const timesheet = useGuardTimesheet(member.id, periodId);
  // With no signal, a period that was never opened has no switcher to leave by.
  const isStranded = !!periodId && !timesheet.data && !!timesheet.error;

  return (
    <ScreenFrame scroll={false} header={<ScreenHeader title={t('mine')} />}>
      <GuardPeriod
        timesheet={timesheet}
        forHr={false}
        onPeriodChange={setPeriodId}
      >
        {!timesheet.data?.next && <ShiftsUnderWay />}
        {timesheet.data && <ClaimShifts timesheet={timesheet.data} />}
        {isStranded && (
          <PillButton
            variant="secondary"
            label={t('period.backToCurrent')}
            onPress={() => setPeriodId(undefined)}
          />
        )}
      </GuardPeriod>
    </ScreenFrame>
  );
}
