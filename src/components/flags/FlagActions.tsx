import type { Flag, FlagState } from '@guard/core/schemas/flag';
import { withFallback } from '@guard/core/schemas/tolerant';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';

/** A change of state that waits for its note. */
export interface FlagMove {
  flags: Flag[];
  to: FlagState;
}

const NEXT_STATES: Record<FlagState, FlagState[]> = {
  open: ['acknowledged', 'resolved'],
  acknowledged: ['resolved'],
  resolved: ['open'],
};
export const nextStates = withFallback(NEXT_STATES, []);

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
          onPress={() => onMove({ flags: [flag], to })}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%' },
  action: { flexGrow: 1 },
});
