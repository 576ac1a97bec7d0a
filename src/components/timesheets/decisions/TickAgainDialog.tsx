import { useTranslation } from 'react-i18next';
import { Notice } from '../../feedback/Notice';
import { ConfirmDialog } from '../../sheets/ConfirmDialog';
import { canDecide, type DecisionProps } from './decision';
import { LineChanges } from './LineChanges';
import { announceTicked, sendTick } from './ticking';
import { useSeenLines } from './useSeenLines';

/** For lines that a tick left listed, because they had changed. */
export function TickAgainDialog(props: DecisionProps) {
  const { t } = useTranslation('timesheets');
  const { lines, changes, submit } = useSeenLines(props);
  const tickable = lines.filter(line => canDecide('tick', line));
  return (
    <ConfirmDialog
      title={t('changed.notTicked')}
      confirmLabel={t('decision.tick')}
      cancelLabel={t('changed.leave')}
      disabled={tickable.length === 0}
      onConfirm={() => submit(tickable, sendTick(true), announceTicked)}
      onClose={props.onClose}
    >
      <LineChanges changes={changes} />
      {lines.some(line => line.claimedMin > 0) && (
        <Notice message={t('claim.beforeTick')} />
      )}
    </ConfirmDialog>
  );
}
