import { displayPesos, parsePesos, toPesos } from '@guard/core/money/pesos';
import { needsReason, ruleOf } from '@guard/core/schemas/cause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { ProgressBar } from '../../feedback/ProgressBar';
import { toast } from '../../feedback/toast';
import { NoteDialog } from '../../inputs/NoteDialog';
import { Stack } from '../../layout/Stack';
import { ConfirmDialog } from '../../sheets/ConfirmDialog';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { openClaimsOf, sumOf } from '../lineFacts';
import {
  canAnswer,
  causeOn,
  labelOf,
  refetchSums,
  sendAnswer,
  type Answering,
} from './answering';
import type { DecisionProps, SeenLine } from './decision';
import { LineChanges } from './LineChanges';
import { useSeenLines } from './useSeenLines';

const restsOnPings = (line: SeenLine) =>
  openClaimsOf(line).some(claim => claim.basis === 'pings_alone');

/** Answers one cause on any number of lines. */
export function AnswerDialog(props: DecisionProps & Answering) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { cause, answer } = props;
  const { lines, changes, submit } = useSeenLines(props);
  const [sent, setSent] = useState<number>();

  const chosen = lines.filter(line => canAnswer(props, line));
  const stakes = chosen.map(line => causeOn(line, cause)!);
  const pay = sumOf(stakes, stake => parsePesos(stake.pay) ?? 0);
  const isDoubt = ruleOf(cause).about === 'doubt';
  const staying = chosen.filter(line => line.causes.length > 1).length;
  const onPings = cause === 'phone_claim' ? chosen.filter(restsOnPings) : [];

  const save = (reason?: string) =>
    submit(
      chosen,
      async (seen, batch) => {
        const reply = await sendAnswer(props, reason)(seen, batch);
        setSent((before = 0) => before + batch.length);
        return reply;
      },
      ({ length: count }, addedMin) =>
        toast.success(
          t(addedMin > 0 ? 'answer.paid' : 'answer.done', {
            count,
            time: format.minutes(addedMin),
          }),
        ),
    ).finally(() => {
      setSent(undefined);
      refetchSums();
    });

  const dialog = {
    title: t(`group.${cause}`),
    confirmLabel: labelOf(props),
    disabled: chosen.length === 0,
    onConfirm: save,
    onClose: props.onClose,
    children: (
      <>
        <LineChanges changes={changes} />
        <Stack gap="sm">
          <ValueRow label={t('claim.lines')} value={String(chosen.length)} />
          {onPings.length > 0 && (
            <ValueRow
              tone="warn"
              label={t('claim.pingsAlone')}
              value={String(onPings.length)}
            />
          )}
          <ValueRow
            label={t('answer.time')}
            value={format.minutes(sumOf(stakes, stake => stake.minutes))}
          />
          <ValueRow
            strong
            label={t(`answer.sum.${isDoubt ? 'doubt' : answer}`)}
            value={displayPesos(toPesos(pay))}
          />
        </Stack>
        {staying > 0 && (
          <Txt variant="caption" tone="muted">
            {t('answer.staying', { count: staying })}
          </Txt>
        )}
        {sent !== undefined && sent < chosen.length && (
          <ProgressBar
            label={t('answer.progress', { sent, all: chosen.length })}
            share={sent / chosen.length}
          />
        )}
      </>
    ),
  };
  const usualReason = answer === 'pay' ? t(`groupReason.${cause}`, '') : '';
  return needsReason(cause, answer) ? (
    <NoteDialog
      {...dialog}
      danger={answer === 'leave'}
      fieldLabel={t('answer.reason')}
      initialNote={usualReason}
      autoFocus={!usualReason}
    />
  ) : (
    <ConfirmDialog {...dialog} />
  );
}
