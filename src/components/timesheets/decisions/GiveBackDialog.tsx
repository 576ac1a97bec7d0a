import type { Deduction } from '@guard/core/schemas/line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { Notice } from '../../feedback/Notice';
import { toast } from '../../feedback/toast';
import { NoteDialog } from '../../inputs/NoteDialog';
import { CheckboxRow } from '../../inputs/ToggleRows';
import { Txt } from '../../text/Txt';
import { returnableOf, sumOf } from '../lineFacts';
import { joined, useWording } from '../useWording';
import type { DecisionProps } from './decision';
import { LineChanges } from './LineChanges';
import { useSeenLines } from './useSeenLines';

interface Props extends DecisionProps {
  /** One flag; without it, HR chooses among the kinds that the lines have. */
  flagId?: string;
}

const KINDS = ['stale', 'breach'] as const;

export function GiveBackDialog(props: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const wording = useWording();
  const [giveBack] = timesheetsApi.useGiveBackMutation();
  const { lines, changes, submit } = useSeenLines(props);

  const returnable = lines.flatMap(line =>
    returnableOf(line).map(deduction => ({ ...deduction, line })),
  );
  const [flagId] = useState(
    props.flagId ??
      (returnable.length === 1 ? returnable[0]?.flagId : undefined),
  );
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
  const sharedMin = sumOf(chosen, each => each.sharedMin);

  // A call takes so many flags, not lines, so a line goes in once for each.
  const save = (overrideReason: string) =>
    submit(
      chosen.map(each => ({ ...each.line, flagId: each.flagId })),
      (seen, batch) => {
        const flagIds = batch.map(each => each.flagId);
        const body = { flagIds, lines: seen, overrideReason };
        return giveBack({ body }).unwrap();
      },
      (_, addedMin) =>
        toast.success(t('giveBack.done', { time: format.minutes(addedMin) })),
    );

  const [line] = lines;
  return (
    <NoteDialog
      title={t('giveBack.title')}
      fieldLabel={t('reasonLabel')}
      placeholder={t('giveBack.example')}
      confirmLabel={t('decision.giveBack')}
      disabled={chosen.length === 0}
      onConfirm={save}
      onClose={props.onClose}
    >
      <LineChanges changes={changes} />
      {flagId && line && chosen.length > 0 && (
        <View>
          <Txt variant="label">
            {joined(line.fullName, format.day(line.startAt))}
          </Txt>
          {chosen.map(each => (
            <Txt key={each.flagId}>{wording.deduction(each)}</Txt>
          ))}
        </View>
      )}
      {(flagId ? chosen : returnable).length === 0 && (
        <Txt>{t('giveBack.nothingLeft')}</Txt>
      )}
      <View>
        {!flagId &&
          groups.map(({ kind, flags }) => (
            <CheckboxRow
              key={kind}
              label={t(`segment.${kind}`)}
              detail={t('giveBack.flags', {
                count: flags.length,
                time: format.minutes(sumOf(flags, each => each.minutes)),
              })}
              value={kinds.includes(kind)}
              onChange={isOn =>
                setKinds(
                  isOn ? [...kinds, kind] : kinds.filter(each => each !== kind),
                )
              }
            />
          ))}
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
