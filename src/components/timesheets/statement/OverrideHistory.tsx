import type { Statement } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { Section } from '../../layout/Section';
import { Txt } from '../../text/Txt';
import { Quote } from '../../text/Quote';
import { canDecide } from '../decisions/decision';
import { joined } from '../useWording';
import type { StatementActions } from './actions';

export function OverrideHistory({
  statement,
  onDecide,
}: StatementActions & { statement: Statement }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { line, overrides, period } = statement;
  if (overrides.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('section.history')}
      action={
        onDecide &&
        line &&
        canDecide('clear', line, period.state === 'locked') && (
          <PillButton
            variant="quiet"
            label={t('decision.clear')}
            onPress={() => onDecide('clear')}
          />
        )
      }
    >
      {[...overrides].reverse().map(step => (
        <Card key={step.id}>
          <Txt variant="label">
            {joined(
              t(`overridden.${step.kind}`),
              step.from && step.to && format.timeRange(step.from, step.to),
            )}
          </Txt>
          <Txt>
            {t('override.step', {
              from: format.minutes(step.fromMin),
              to: format.minutes(step.toMin),
            })}
          </Txt>
          <Quote by={t('reasonLabel')} words={step.reason} />
          <Txt variant="caption" tone="muted">
            {joined(
              step.byName,
              format.dateTime(step.at),
              !!period.lockedAt &&
                step.at > period.lockedAt &&
                t('afterLock.title'),
            )}
          </Txt>
        </Card>
      ))}
    </Section>
  );
}
