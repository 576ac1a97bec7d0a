import type { Flag, FlagState } from '@guard/core/schemas/flag';
import { withFallback } from '@guard/core/schemas/tolerant';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { flagsApi } from '../../redux/endpoints/flags';
import { PillButton } from '../buttons/PillButton';
import { toast } from '../feedback/toast';
import { NoteDialog } from '../inputs/NoteDialog';
import { Row } from '../layout/Stack';
import { LatestNote, StillDeducting } from './FlagHandling';

/** A change of state that waits for its note. */
export interface FlagMove {
  flag: Flag;
  to: FlagState;
}

const NEXT_STATES: Record<FlagState, FlagState[]> = {
  open: ['acknowledged', 'resolved'],
  acknowledged: ['resolved'],
  resolved: ['open'],
};
const nextStates = withFallback(NEXT_STATES, []);

export function FlagActions(props: {
  flag: Flag;
  onMove: (move: FlagMove) => void;
}) {
  const { flag, onMove } = props;
  const { t } = useTranslation('flags');
  return (
    <Row wrap style={styles.actions}>
      {nextStates(flag.state).map(to => (
        <PillButton
          key={to}
          variant={to === 'resolved' ? 'primary' : 'secondary'}
          label={t(`moveTo.${to}`)}
          spokenLabel={`${t(`moveTo.${to}`)}: ${t(`kind.${flag.kind}`)}, ${flag.memberName}`}
          onPress={() => onMove({ flag, to })}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

export function FlagMoveDialog({
  flag,
  to,
  onClose,
}: FlagMove & { onClose: () => void }) {
  const { t } = useTranslation('flags');
  const [update] = flagsApi.useUpdateFlagMutation();

  async function save(note: string) {
    const { state } = await update({
      params: { id: flag.id },
      body: { state: to, note },
    }).unwrap();
    toast.success(t(state === to ? `moved.${to}` : 'alreadyResolved'));
  }

  return (
    <NoteDialog
      title={t(`moveTitle.${to}`)}
      message={`${t(`kind.${flag.kind}`)} · ${flag.memberName} · ${flag.postName}`}
      fieldLabel={t('note')}
      placeholder={t('notePlaceholder')}
      optional={to !== 'resolved' || !!flag.note}
      confirmLabel={t(`moveTo.${to}`)}
      onConfirm={save}
      onClose={onClose}
    >
      <LatestNote flag={flag} />
      {to === 'resolved' && <StillDeducting flag={flag} />}
    </NoteDialog>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%' },
  action: { flexGrow: 1 },
});
