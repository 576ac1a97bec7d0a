import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SettleDialog } from '../../components/timesheets/decisions/SettleDialog';
import { InPeriodZone } from '../../components/timesheets/InPeriodZone';
import { OfflineNotice } from '../../components/timesheets/OfflineNotice';
import { LineActions } from '../../components/timesheets/statement/LineActions';
import { StatementBody } from '../../components/timesheets/statement/StatementBody';
import { UnsentEvidenceNotice } from '../../components/timesheets/UnsentEvidenceNotice';
import { useShiftRecord } from '../../components/timesheets/useRecords';
import { joined } from '../../components/timesheets/useWording';
import type { ScreenProps } from '../../constants/routes';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useSession } from '../../hooks/useSession';

export function ShiftStatementScreen({ route }: ScreenProps<'ShiftStatement'>) {
  const shift = useShiftRecord(route.params.shiftId);
  return (
    <InPeriodZone period={shift.data?.statement.period}>
      <StatementPage {...shift} />
    </InPeriodZone>
  );
}

function StatementPage({
  data: record,
  error,
  offlineSince,
  refetch,
}: ReturnType<typeof useShiftRecord>) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const isWide = useIsWide();
  const forHr = useSession().member.role !== 'guard';
  const [isSettling, setSettling] = useState(false);
  const settle = () => setSettling(true);
  const statement = record?.statement;

  return (
    <ScreenFrame
      width={isWide ? 'wide' : 'form'}
      header={
        <ScreenHeader
          back
          title={statement ? format.day(statement.startAt) : t('shift')}
          subtitle={
            statement &&
            joined(
              forHr && statement.fullName,
              statement.postName,
              format.timeRange(statement.startAt, statement.endAt),
            )
          }
        />
      }
      footer={
        forHr &&
        statement?.line && (
          <LineActions
            line={statement.line}
            isLocked={statement.period.state === 'locked'}
            onAdjust={settle}
          />
        )
      }
    >
      <UnsentEvidenceNotice />
      <OfflineNotice savedAt={offlineSince} />
      <FailureNotice error={error} onRetry={refetch} />
      {!record && !error && <Pending />}
      {record && (
        <StatementBody
          record={record}
          forHr={forHr}
          isOffline={!!offlineSince}
          onSettle={settle}
        />
      )}
      {isSettling && statement?.line && (
        <SettleDialog
          line={statement.line}
          period={statement.period}
          afterLock={statement.afterLock}
          onClose={() => setSettling(false)}
        />
      )}
    </ScreenFrame>
  );
}
