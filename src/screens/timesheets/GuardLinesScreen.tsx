import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Row } from '../../components/layout/Stack';
import { AdjustmentDialog } from '../../components/timesheets/decisions/AdjustmentDialog';
import { GuardDifference } from '../../components/timesheets/differences/GuardDifference';
import { ExportSheet } from '../../components/timesheets/ExportSheet';
import { GuardPeriod } from '../../components/timesheets/guard/GuardPeriod';
import { useGuardTimesheet } from '../../components/timesheets/useRecords';
import type { ScreenProps } from '../../constants/routes';
import { membersApi } from '../../redux/endpoints/members';

export function GuardLinesScreen({
  route,
  navigation,
}: ScreenProps<'GuardLines'>) {
  const { t } = useTranslation('timesheets');
  const { memberId, periodId } = route.params;
  const timesheet = useGuardTimesheet(memberId, periodId);
  const member = membersApi.useMemberQuery({ params: { id: memberId } });
  const [panel, setPanel] = useState<'export' | 'adjust'>();
  const close = () => setPanel(undefined);
  const period = timesheet.data?.period;
  // A locked period keeps the name that the guard had then.
  const guard = timesheet.data?.totals ?? member.currentData;
  const name = guard?.fullName ?? t('title');

  return (
    <ScreenFrame
      scroll={false}
      header={
        <ScreenHeader
          back
          title={name}
          subtitle={guard?.employeeNo ?? undefined}
        />
      }
    >
      <GuardPeriod
        forHr
        timesheet={timesheet}
        onPeriodChange={id => navigation.setParams({ periodId: id })}
      >
        {period?.state === 'locked' && (
          <GuardDifference period={period} memberId={memberId} />
        )}
        {period && (
          <Row wrap>
            <PillButton
              variant="secondary"
              icon={Plus}
              label={t('adjustment.add')}
              onPress={() => setPanel('adjust')}
            />
            <PillButton
              variant="secondary"
              icon={Download}
              label={t('export.title')}
              onPress={() => setPanel('export')}
            />
          </Row>
        )}
      </GuardPeriod>
      {period && panel === 'export' && (
        <ExportSheet
          period={period}
          only={{ scope: { memberId }, label: name }}
          onClose={close}
        />
      )}
      {period && panel === 'adjust' && (
        <AdjustmentDialog
          guard={{ memberId, fullName: name }}
          about={period}
          onClose={close}
        />
      )}
    </ScreenFrame>
  );
}
