import { displayPesos } from '@guard/core/money/pesos';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBacklogsSent } from '../../../hooks/useBacklogsSent';
import { useFormat } from '../../../hooks/useFormat';
import { useIsWide } from '../../../hooks/useIsWide';
import type { ShiftRecord } from '../../../services/timesheets/records';
import { Card } from '../../cards/Card';
import { Notice } from '../../feedback/Notice';
import { Section } from '../../layout/Section';
import { Row, Stack } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { AfterLockNotice } from '../AfterLockNotice';
import { PayBreakdown } from '../PayBreakdown';
import { Evidence } from './Evidence';
import { FlagStories } from './FlagStories';
import { Marks } from './Marks';
import { OverrideHistory } from './OverrideHistory';
import { ShiftSummary } from './ShiftSummary';

interface Props {
  record: ShiftRecord;
  forHr: boolean;
  isOffline: boolean;
  onSettle: () => void;
}

export function StatementBody({ record, forHr, isOffline, onSettle }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const isWide = useIsWide();
  const backlogsSent = useBacklogsSent();
  const { statement } = record;
  const { line, period, afterLock, status } = statement;
  const isLocked = period.state === 'locked';

  if (status === 'cancelled') {
    return <Notice message={t('cancelledShift')} />;
  }
  const Columns = isWide ? Row : Stack;
  return (
    <>
      {!line && <Notice message={t('runningFigures')} />}
      {isLocked && (
        <Notice icon={Lock} message={t(forHr ? 'lock.hr' : 'lock.guard')} />
      )}
      {line && afterLock && (
        <AfterLockNotice
          afterLock={afterLock}
          paidMin={line.paidMin}
          onSettle={forHr ? onSettle : undefined}
        />
      )}
      {forHr &&
        line?.needsReview &&
        line.reviewReasons.includes('evidence_changed') && (
          <Notice tone="warn" message={t('review.cameBack')} />
        )}
      <Columns gap="xl" style={isWide && styles.columns}>
        <Stack gap="xl" grow={isWide}>
          <ShiftSummary statement={statement} />
          <FlagStories {...record} forHr={forHr} />
          <Marks statement={statement} />
          <OverrideHistory
            statement={statement}
            canClear={forHr && !isLocked}
          />
          {forHr && line?.reviewedAt && !line.needsReview && (
            <Txt variant="caption" tone="muted">
              {t('review.by', {
                name: line.reviewedByName,
                when: format.dateTime(line.reviewedAt),
              })}
            </Txt>
          )}
        </Stack>
        <Stack gap="xl" grow={isWide}>
          {line && line.paidMin > 0 && (
            <Section title={t('section.pay')}>
              <Card>
                <ValueRow
                  label={t('figure.hourlyRate')}
                  value={displayPesos(line.hourlyRate)}
                />
                <PayBreakdown pay={line} />
                <Txt variant="caption" tone="muted">
                  {t('roundedOnce')}
                </Txt>
              </Card>
            </Section>
          )}
          {isOffline ? (
            <Txt tone="muted">{t('evidenceNeedsSignal')}</Txt>
          ) : (
            <Evidence key={backlogsSent} statement={statement} />
          )}
        </Stack>
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
