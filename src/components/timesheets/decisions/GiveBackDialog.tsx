import type { Deduction, TimesheetLine } from '@guard/core/schemas/line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { Notice } from '../../feedback/Notice';
import { toast } from '../../feedback/toast';
import { NoteDialog } from '../../inputs/NoteDialog';
import { CheckboxRow } from '../../inputs/ToggleRows';
import { Txt } from '../../text/Txt';
import { joined, useWording } from '../useWording';
import { returnableOf, useDecisions } from './useDecisions';

interface Props {
  lines: TimesheetLine[];
  /** One flag; without it, HR chooses among the kinds that the lines have. */
  flagId?: string;
  onClose: () => void;
}

const KINDS = ['stale', 'breach'] as const;

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

export function GiveBackDialog({ lines, flagId, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const wording = useWording();
  const { giveBack } = useDecisions();

  const returnable = lines.flatMap(returnableOf);
  const groups = KINDS.map(kind => ({
    kind,
    flags: returnable.filter(each => each.kind === kind),
  })).filter(group => group.flags.length > 0);
  // A dead phone does not prove absence; a breach must be chosen on purpose.
  const [kinds, setKinds] = useState<Deduction['kind'][]>(
    groups.slice(0, 1).map(group => group.kind),
  );
  const chosen = returnable.filter(each =>
    flagId ? each.flagId === flagId : kinds.includes(each.kind),
  );
  const [markReviewed, setMarkReviewed] = useState(
    !flagId || returnable.length === 1,
  );
  const sharedMin = sum(chosen.map(each => each.sharedMin));

  async function save(reason: string) {
    const flagIds = chosen.map(each => each.flagId);
    const saved = await giveBack(flagIds, reason, markReviewed);
    const paidBefore = new Map(lines.map(line => [line.id, line.paidMin]));
    const minutes = sum(
      saved.map(line => line.paidMin - (paidBefore.get(line.id) ?? 0)),
    );
    toast.success(t('giveBack.done', { time: format.minutes(minutes) }));
  }

  const [line] = lines;
  return (
    <NoteDialog
      title={t('giveBack.title')}
      fieldLabel={t('reasonLabel')}
      placeholder={t('giveBack.example')}
      confirmLabel={t('giveBack.action')}
      disabled={chosen.length === 0}
      onConfirm={save}
      onClose={onClose}
    >
      {flagId && line && (
        <View>
          <Txt variant="label">
            {joined(line.fullName, format.day(line.startAt))}
          </Txt>
          {chosen.map(each => (
            <Txt key={each.flagId}>{wording.deduction(each)}</Txt>
          ))}
        </View>
      )}
      <View>
        {!flagId &&
          groups.map(({ kind, flags }) => (
            <CheckboxRow
              key={kind}
              label={t(`segment.${kind}`)}
              detail={t('giveBack.flags', {
                count: flags.length,
                time: format.minutes(sum(flags.map(each => each.minutes))),
              })}
              value={kinds.includes(kind)}
              onChange={isOn =>
                setKinds(
                  isOn ? [...kinds, kind] : kinds.filter(each => each !== kind),
                )
              }
            />
          ))}
        <CheckboxRow
          label={t('review.alsoTick')}
          value={markReviewed}
          onChange={setMarkReviewed}
        />
      </View>
      {sharedMin > 0 && (
        <Notice
          tone="warn"
          message={t('giveBack.shared', { time: format.minutes(sharedMin) })}
        />
      )}
    </NoteDialog>
  );
}
