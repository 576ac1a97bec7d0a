import type { Statement } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../cards/Card';
import { Divider } from '../../layout/Divider';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { PaidHeadline } from '../Figures';
import { paidElsewhereOf, wasMoved } from '../lineFacts';
import { joined, useWording } from '../useWording';
import { Timeline } from './Timeline';

const TAKEN_OFF = [
  'absentMin',
  'lateMin',
  'leftEarlyMin',
  'excusedMin',
  'deductedMin',
  'remainingMin',
] as const;

/** What was paid, the shift as a bar, and the sum from scheduled to paid time. */
export function ShiftSummary({ statement }: { statement: Statement }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { line, status, clockInAt, clockOutAt, verifiedMin } = statement;
  const elsewhereMin = line ? paidElsewhereOf(line) : 0;
  const claimedMin = (statement.lateLine ?? line)?.claimedMin ?? 0;
  const { signedTime } = useWording();

  return (
    <Card>
      {line && <PaidHeadline {...line} />}
      <Txt tone="muted">
        {joined(
          t(`status.${status}`),
          clockInAt && t('in', { time: format.time(clockInAt) }),
          clockOutAt && t('out', { time: format.time(clockOutAt) }),
        )}
      </Txt>
      <Timeline statement={statement} />
      <Divider />
      <ValueRow
        label={t('figure.scheduledMin')}
        value={format.minutes(statement.scheduledMin)}
      />
      {TAKEN_OFF.filter(figure => statement[figure] > 0).map(figure => (
        <ValueRow
          key={figure}
          label={t(`figure.${figure}`)}
          value={signedTime(-statement[figure])}
        />
      ))}
      <ValueRow
        strong
        label={t(
          line || statement.lateLine
            ? 'figure.verifiedMin'
            : 'figure.verifiedSoFar',
        )}
        value={format.minutes(verifiedMin)}
      />
      {line?.overrideKind && (
        <ValueRow
          label={t(`overridden.${line.overrideKind}`)}
          value={signedTime(line.paidMin + elsewhereMin - verifiedMin)}
        />
      )}
      {elsewhereMin > 0 && (
        <ValueRow
          label={t('figure.paidElsewhereMin')}
          value={signedTime(-elsewhereMin)}
        />
      )}
      {line && (line.overrideKind || elsewhereMin > 0) && (
        <ValueRow
          strong
          label={t('figure.paidMin')}
          value={format.minutes(line.paidMin)}
        />
      )}
      {claimedMin > 0 && (
        <Txt variant="caption" tone="warn">
          {t('claim.waiting', { time: format.minutes(claimedMin) })}
        </Txt>
      )}
      {wasMoved(statement) && (
        <Txt variant="caption" tone="muted">
          {t('movedNote')}
        </Txt>
      )}
      {statement.unconfirmedMin > 0 && (
        <Txt variant="caption" tone="muted">
          {t('unconfirmedNote', {
            time: format.minutes(statement.unconfirmedMin),
          })}
        </Txt>
      )}
    </Card>
  );
}
