import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { toast } from '../../feedback/toast';
import { NoteDialog } from '../../inputs/NoteDialog';
import { Txt } from '../../text/Txt';
import type { DecisionProps } from './decision';
import { LineChanges } from './LineChanges';
import { useSeenLines } from './useSeenLines';

export function ClearOverrideDialog(props: DecisionProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [override] = timesheetsApi.useOverrideMinutesMutation();
  const { lines, changes, submit } = useSeenLines(props);
  const [line] = lines;

  const clear = (reason: string) =>
    line &&
    submit(
      lines,
      async () => {
        const { id: lineId, revision } = line;
        const body = {
          overrideMin: null,
          overrideReason: reason || null,
          revision,
        };
        return {
          items: [await override({ params: { lineId }, body }).unwrap()],
        };
      },
      () => toast.success(t('override.cleared')),
    );

  return (
    <NoteDialog
      optional
      title={t('decision.clear')}
      fieldLabel={t('optionalReason')}
      confirmLabel={t('decision.clear')}
      disabled={!line}
      onConfirm={clear}
      onClose={props.onClose}
    >
      <LineChanges changes={changes} />
      {line && (
        <Txt>
          {t('override.clearEffect', {
            time: format.minutes(line.verifiedMin),
          })}
        </Txt>
      )}
      {line?.claims.some(claim => claim.state === 'accepted') && (
        <Txt>{t('override.clearsClaims')}</Txt>
      )}
    </NoteDialog>
  );
}
