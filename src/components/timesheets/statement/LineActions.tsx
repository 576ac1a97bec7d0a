import type { TimesheetLine } from '@guard/core/schemas/line';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { PillButton } from '../../buttons/PillButton';
import { Row } from '../../layout/Stack';
import { OverrideDialog } from '../decisions/OverrideDialog';
import { useTickOff } from '../decisions/useTickOff';

interface Props {
  line: TimesheetLine;
  isLocked: boolean;
  onAdjust: () => void;
}

/** What HR can do with a line. */
export function LineActions({ line, isLocked, onAdjust }: Props) {
  const { t } = useTranslation('timesheets');
  const { tickOff, isSaving } = useTickOff();
  const [isOverriding, setOverriding] = useState(false);
  const style = !useIsWide() && styles.shared;
  return (
    <Row wrap style={styles.row}>
      <PillButton
        variant="secondary"
        icon={isLocked ? Lock : Pencil}
        label={t('override.action')}
        disabled={isLocked}
        onPress={() => setOverriding(true)}
        style={style}
      />
      {isLocked && (
        <PillButton
          label={t('adjustment.add')}
          onPress={onAdjust}
          style={style}
        />
      )}
      {!isLocked && line.reviewReasons.length > 0 && (
        <PillButton
          variant={line.needsReview ? 'primary' : 'secondary'}
          icon={line.needsReview ? Check : undefined}
          label={t(line.needsReview ? 'review.tick' : 'review.reopen')}
          busy={isSaving}
          onPress={() => tickOff([line], line.needsReview)}
          style={style}
        />
      )}
      {isOverriding && (
        <OverrideDialog line={line} onClose={() => setOverriding(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  shared: { flexGrow: 1 },
});
