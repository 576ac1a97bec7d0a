import type { TimesheetLine } from '@guard/core/schemas/line';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { PillButton, type PillButtonProps } from '../../buttons/PillButton';
import { Row } from '../../layout/Stack';
import { canDecide, type Decision } from '../decisions/decision';

interface Props {
  line: TimesheetLine;
  isLocked: boolean;
  isTicking: boolean;
  onDecide: (decision: Decision) => void;
  onAdjust: () => void;
}

/** What HR can do with a line. */
export function LineActions(props: Props) {
  const { t } = useTranslation('timesheets');
  const { line, isLocked, isTicking: busy, onDecide, onAdjust } = props;
  const style = !useIsWide() && styles.shared;
  const button = (decision: Decision, look?: Partial<PillButtonProps>) =>
    canDecide(decision, line, isLocked) && (
      <PillButton
        {...look}
        label={t(`decision.${decision}`)}
        onPress={() => onDecide(decision)}
        style={style}
      />
    );
  return (
    <Row wrap style={styles.row}>
      <PillButton
        variant="secondary"
        icon={isLocked ? Lock : Pencil}
        label={t('decision.override')}
        disabled={isLocked}
        onPress={() => onDecide('override')}
        style={style}
      />
      {isLocked && (
        <PillButton
          variant="secondary"
          label={t('adjustment.add')}
          onPress={onAdjust}
          style={style}
        />
      )}
      {button('decline', { variant: 'secondary' })}
      {button('accept') ||
        button('tick', { icon: Check, busy }) ||
        button('untick', { variant: 'secondary', busy })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  shared: { flexGrow: 1 },
});
