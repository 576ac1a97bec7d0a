import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { InPeriodZone } from '../../components/timesheets/InPeriodZone';
import { OfflineNotice } from '../../components/timesheets/OfflineNotice';
import { ProofButton } from '../../components/timesheets/statement/ProofButton';
import { StatementBody } from '../../components/timesheets/statement/StatementBody';
import { useStatementActions } from '../../components/timesheets/statement/useStatementActions';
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
  const statement = record?.statement;
  const { actions, footer, dialogs } = useStatementActions(statement, forHr);

  return (
    <ScreenFrame
      width={isWide ? 'wide' : 'form'}
      header={
        <ScreenHeader
          back
          title={statement ? format.day(statement.startAt) : t('shift')}
          actions={statement && <ProofButton statement={statement} />}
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
      footer={footer}
    >
      <UnsentEvidenceNotice />
      <OfflineNotice savedAt={offlineSince} />
      <FailureNotice error={error} onRetry={refetch} />
      {!record && !error && <Pending />}
      {record && (
        <StatementBody
          record={record}
          isOffline={!!offlineSince}
          {...actions}
        />
      )}
      {dialogs}
    </ScreenFrame>
  );
}
