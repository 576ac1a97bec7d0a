import type { Statement } from '@guard/core/schemas/statement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { NoteDialog } from '../../inputs/NoteDialog';
import { Section } from '../../layout/Section';
import { Txt } from '../../text/Txt';
import { Quote } from '../../text/Quote';
import { joined } from '../useWording';

interface Props {
  statement: Statement;
  canClear: boolean;
}

export function OverrideHistory({ statement, canClear }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [override] = timesheetsApi.useOverrideMinutesMutation();
  const [isClearing, setClearing] = useState(false);
  const { line, overrides } = statement;
  if (!line || overrides.length === 0) {
    return null;
  }
  const clear = (reason: string) =>
    override({
      params: { lineId: line.id },
      body: { overrideMin: null, overrideReason: reason || null },
    }).unwrap();

  return (
    <Section
      title={t('section.history')}
      action={
        canClear &&
        line.overrideKind && (
          <PillButton
            variant="quiet"
            label={t('override.clear')}
            onPress={() => setClearing(true)}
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
            {joined(step.byName, format.dateTime(step.at))}
          </Txt>
        </Card>
      ))}
      {isClearing && (
        <NoteDialog
          optional
          title={t('override.clear')}
          message={t('override.clearEffect', {
            time: format.minutes(line.verifiedMin),
          })}
          fieldLabel={t('optionalReason')}
          confirmLabel={t('override.clear')}
          onConfirm={clear}
          onClose={() => setClearing(false)}
        />
      )}
    </Section>
  );
}
