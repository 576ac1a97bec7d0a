import {
  FLAG_OUTCOMES,
  takesOutcome,
  type Flag,
  type FlagOutcome,
} from '@guard/core/schemas/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { flagsApi } from '../../redux/endpoints/flags';
import { Notice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { ChoiceChips } from '../inputs/Chips';
import { NoteDialog } from '../inputs/NoteDialog';
import type { FlagMove } from './FlagActions';
import { LatestNote, StillDeducting } from './FlagHandling';

interface Props extends FlagMove {
  onMoved?: () => void;
  onClose: () => void;
}

export function FlagMoveDialog({ flags, to, onMoved, onClose }: Props) {
  const { t } = useTranslation('flags');
  const [change] = flagsApi.useChangeFlagsMutation();
  const [outcome, setOutcome] = useState<FlagOutcome>();
  const [hasTried, setHasTried] = useState(false);
  const single = flags.length === 1 ? flags[0] : undefined;
  const asked = flags.filter(
    flag => to === 'resolved' && takesOutcome(flag.kind),
  );
  const words = (key: 'moveTitle' | 'moved') =>
    single || to === 'open'
      ? t(`${key}.${to}`)
      : t(`bulk.${key}.${to}`, { number: flags.length });

  async function save(note: string) {
    setHasTried(true);
    if (asked.length > 0 && !outcome) {
      return false;
    }
    const ids = flags.map(flag => flag.id);
    const saved = await change({ ids, state: to, note, outcome }).unwrap();
    const overtaken = saved.filter(
      flag =>
        flag.withdrawn ||
        flag.state !== to ||
        (flag.outcome ?? outcome) !== outcome,
    );
    if (overtaken.length === 0) {
      toast.success(words('moved'));
    } else if (!single) {
      toast.info(t('bulk.alreadyResolved', { number: overtaken.length }));
    } else {
      const reason = overtaken[0]!.withdrawnReason;
      toast.info(t(reason ? `withdrawnFor.${reason}` : 'alreadyResolved'));
    }
    onMoved?.();
  }

  const subject = single
    ? [t(`kind.${single.kind}`), single.memberName, single.postName]
    : [...new Set(flags.map(flag => flag.kind))].map(
        kind =>
          `${t(`kind.${kind}`)} (${flags.filter(flag => flag.kind === kind).length})`,
      );
  return (
    <NoteDialog
      title={words('moveTitle')}
      message={subject.join(' · ')}
      fieldLabel={t('note')}
      placeholder={t('notePlaceholder')}
      optional={to !== 'resolved' || flags.every(flag => flag.note)}
      autoFocus={asked.length === 0}
      confirmLabel={t(`moveTo.${to}`)}
      onConfirm={save}
      onClose={onClose}
    >
      {single && <LatestNote flag={single} />}
      {single && to === 'resolved' && <StillDeducting flag={single} />}
      {asked.length > 0 && (
        <OutcomeQuestion
          flags={asked}
          isBulk={!single}
          value={outcome}
          onChange={setOutcome}
          error={hasTried && !outcome ? t('answerMissing') : undefined}
        />
      )}
    </NoteDialog>
  );
}

function OutcomeQuestion({
  flags,
  isBulk,
  ...field
}: {
  flags: Flag[];
  isBulk: boolean;
  value: FlagOutcome | undefined;
  onChange: (outcome: FlagOutcome) => void;
  error: string | undefined;
}) {
  const { t } = useTranslation('flags');
  const doubted = flags.filter(
    flag => flag.possiblyGpsError || flag.explanation,
  );
  const lasts = flags.some(flag => !flag.closedAt);
  const effect =
    field.value === 'stands' ? 'stands' : lasts ? 'lastingClaim' : 'claim';
  return (
    <>
      <ChoiceChips
        {...field}
        label={t(isBulk ? 'bulk.question' : 'question', {
          number: flags.length,
        })}
        choices={FLAG_OUTCOMES.map(value => ({
          value,
          label: t(`answer.${value}`),
        }))}
        hint={field.value && t(`answerMeans.${effect}`)}
      />
      {field.value === 'stands' && doubted.length > 0 && (
        <Notice
          tone="warn"
          message={t(isBulk ? 'bulk.doubted' : 'doubted', {
            number: doubted.length,
          })}
        />
      )}
    </>
  );
}
