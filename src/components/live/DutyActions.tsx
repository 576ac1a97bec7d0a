import type { LiveGuard } from '@guard/core/schemas/live';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { EndDutyDialog } from './EndDutyDialog';
import { ExtendDialog } from './ExtendDialog';

export function DutyActions({ guard }: { guard: LiveGuard }) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'extend' | 'end'>();
  const close = () => setDialog(undefined);

  if (!guard.clockInAt) {
    return (
      <PillButton
        variant="secondary"
        label={t('reassign')}
        onPress={() =>
          navigation.navigate('ShiftForm', { shiftId: guard.shiftId })
        }
      />
    );
  }
  return (
    <Row wrap>
      <PillButton
        variant="secondary"
        label={t('extend.action')}
        onPress={() => setDialog('extend')}
        style={styles.action}
      />
      <PillButton
        variant="danger"
        label={t('end.action')}
        onPress={() => setDialog('end')}
        style={styles.action}
      />
      {dialog === 'extend' && <ExtendDialog guard={guard} onClose={close} />}
      {dialog === 'end' && <EndDutyDialog guard={guard} onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
