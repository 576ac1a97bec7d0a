import type {
  ImportChange,
  ImportReport,
  Remark,
} from '@guard/core/schemas/guardImport';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { translateMessage } from '../../i18n/translateMessage';
import { Card } from '../cards/Card';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';
import { DataList } from '../lists/DataList';
import { AuditDetails } from '../settings/AuditDetails';
import { Txt } from '../text/Txt';

type TonedRemark = Remark & { tone: 'bad' | 'warn' };

function RemarkCard({ remark }: { remark: TonedRemark }) {
  const { t } = useTranslation('guards');
  const { row, message, tone } = remark;
  return (
    <Card bar={tone}>
      <Txt variant="label" tone={tone}>
        {t(tone === 'bad' ? 'import.problemRow' : 'import.noteRow', { row })}
      </Txt>
      <Txt>{translateMessage(message)}</Txt>
    </Card>
  );
}

function ChangeCard({ change }: { change: ImportChange }) {
  const { t } = useTranslation('guards');
  const { row, isNew, fullName, employeeNo, details } = change;
  return (
    <Card bar={isNew ? 'good' : 'neutral'}>
      <Stack gap="xs">
        <Txt variant="label">{fullName}</Txt>
        <Txt variant="caption" tone="muted">
          {t(isNew ? 'import.newRow' : 'import.changedRow', {
            row,
            employeeNo,
          })}
        </Txt>
      </Stack>
      <AuditDetails details={details} />
    </Card>
  );
}

/** A list's problems by row, then what it would change and add. */
export function ImportPreview({ report }: { report: ImportReport }) {
  const { t } = useTranslation('guards');
  const { added, updated, unchanged, problemCount, ignoredColumns } = report;
  const items = useMemo(
    () =>
      [
        ...report.problems.map((each): TonedRemark => ({
          ...each,
          tone: 'bad',
        })),
        ...report.notes.map((each): TonedRemark => ({ ...each, tone: 'warn' })),
        ...report.changes,
      ].map((item, index) => ({ item, key: String(index) })),
    [report],
  );
  const unlisted =
    problemCount +
    added +
    updated -
    report.problems.length -
    report.changes.length;

  return (
    <DataList
      items={items}
      keyOf={({ key }) => key}
      renderItem={({ item }) =>
        'tone' in item ? (
          <RemarkCard remark={item} />
        ) : (
          <ChangeCard change={item} />
        )
      }
      header={
        <>
          {problemCount > 0 ? (
            <Notice
              tone="bad"
              title={t('import.problems', { count: problemCount })}
              message={t('import.correct')}
            />
          ) : (
            <Notice
              title={t('import.counts', { added, updated, unchanged })}
              message={t('import.notSaved')}
            />
          )}
          {ignoredColumns.length > 0 && (
            <Txt variant="caption" tone="muted">
              {t('import.ignored', { columns: ignoredColumns.join(' · ') })}
            </Txt>
          )}
        </>
      }
      footer={
        unlisted > 0 && (
          <Txt tone="muted">{t('import.more', { number: unlisted })}</Txt>
        )
      }
      empty={{ icon: CircleCheck, title: t('import.nothing') }}
    />
  );
}
