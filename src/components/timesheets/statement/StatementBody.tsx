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
import { AdjustmentCard } from '../guard/AdjustmentCard';
import { PayBreakdown } from '../PayBreakdown';
import type { StatementActions } from './actions';
import { AfterLockNotice } from './AfterLockNotice';
import { Claims } from './Claims';
import { Evidence } from './Evidence';
import { FlagStories } from './FlagStories';
import { Marks } from './Marks';
import { OverrideHistory } from './OverrideHistory';
import { ShiftSummary } from './ShiftSummary';

interface Props extends StatementActions {
  record: ShiftRecord;
  isOffline: boolean;
}

export function StatementBody({ record, isOffline, ...actions }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const isWide = useIsWide();
  const backlogsSent = useBacklogsSent();
  const { statement } = record;
  const { line, lateLine, period, afterLock, adjustments } = statement;
  const isLocked = period.state === 'locked';
  const isCancelled = statement.status === 'cancelled';
  const current = lateLine ?? line;
  const forHr = !!actions.onDecide;

  if (isCancelled && !current) {
    return <Notice message={t('cancelled.noLine')} />;
  }
  const Columns = isWide ? Row : Stack;
  return (
    <>
      {isCancelled && <Notice message={t('cancelled.claimed')} />}
      {!current && <Notice message={t('runningFigures')} />}
      {isLocked && line && (
        <Notice icon={Lock} message={t(forHr ? 'lock.hr' : 'lock.guard')} />
      )}
      {afterLock && (
        <AfterLockNotice
          afterLock={afterLock}
          isNew={!line}
          onSettle={actions.onSettle}
        />
      )}
      {current?.reviewReasons.includes('overlap') && (
        <Notice tone="warn" message={t('overlapNote')} />
      )}
      {forHr &&
        !isLocked &&
        line?.needsReview &&
        line.reviewReasons.includes('evidence_changed') && (
          <Notice tone="warn" message={t('review.cameBack')} />
        )}
      <Columns gap="xl" style={isWide && styles.columns}>
        <Stack gap="xl" grow={isWide}>
          <ShiftSummary statement={statement} />
          <Claims statement={statement} {...actions} />
          <FlagStories {...record} {...actions} />
          <Marks statement={statement} />
          <OverrideHistory statement={statement} {...actions} />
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
                {!!line.wageArea && (
                  <Txt variant="caption" tone="muted">
                    {t('wageArea.paidMinimum', { name: line.wageArea })}
                  </Txt>
                )}
                <PayBreakdown pay={line} />
                <Txt variant="caption" tone="muted">
                  {t('roundedOnce')}
                </Txt>
              </Card>
            </Section>
          )}
          {adjustments.length > 0 && (
            <Section title={t('figure.adjustments')}>
              {adjustments.map(adjustment => (
                <AdjustmentCard
                  key={adjustment.id}
                  adjustment={adjustment}
                  canRemove={false}
                />
              ))}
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
