import { MINUTE } from '@guard/core/time/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { actionsOn, type ActedShift, type ShiftAction } from './actedShift';
import { EndDutyDialog } from './EndDutyDialog';
import { ExtendDialog } from './ExtendDialog';
import { ReliefDialog } from './ReliefDialog';
import { VouchDialog, type Unverified } from './VouchDialog';

interface Props {
  shift: ActedShift;
  /** What the commander is looking at, which Vouch starts from. */
  unverified?: Unverified;
  /** The one that the situation calls for. */
  main?: ShiftAction;
  disabled?: boolean;
  /** After any but Vouch, which leaves the roster as it is. */
  onChanged?: () => void;
}

const DIALOGS = {
  relieve: ReliefDialog,
  vouch: VouchDialog,
  extend: ExtendDialog,
  end: EndDutyDialog,
};

/** The same buttons on the flag, the guard's sheet and the roster. */
export function ShiftActions({ shift, main, disabled, ...passed }: Props) {
  const { t } = useTranslation('live');
  const actions = actionsOn(shift, useNow(MINUTE));
  // A dialog keeps the shift that it opened on, so a second try repeats the first.
  const [open, setOpen] = useState<{
    action: ShiftAction;
    shift: ActedShift;
  }>();
  const Dialog = open && DIALOGS[open.action];

  return (
    actions.length > 0 && (
      <Row wrap style={styles.row}>
        {actions.map(action => (
          <PillButton
            key={action}
            variant={
              action === main
                ? 'primary'
                : action === 'end'
                  ? 'danger'
                  : 'secondary'
            }
            label={t(`${action}.action`)}
            disabled={disabled}
            onPress={() => setOpen({ action, shift })}
            style={styles.action}
          />
        ))}
        {Dialog && (
          <Dialog
            {...passed}
            shift={open.shift}
            onClose={() => setOpen(undefined)}
          />
        )}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  action: { flexGrow: 1, flexBasis: '45%' },
});
