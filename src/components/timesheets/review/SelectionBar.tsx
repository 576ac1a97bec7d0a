import type { ReviewItem } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { PillButton } from '../../buttons/PillButton';
import { Row } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { returnableOf } from '../decisions/useDecisions';

interface Props {
  picked: ReviewItem[];
  isSaving: boolean;
  onDecide: (decision: 'tick' | 'giveBack') => void;
}

export function SelectionBar({ picked, isSaving, onDecide }: Props) {
  const { t } = useTranslation('timesheets');
  const styles = useStyles();
  const summary = t('review.selected', { number: picked.length });
  return (
    <View role="toolbar" aria-label={summary} style={styles.bar}>
      <Txt variant="label" aria-live="polite" style={styles.count}>
        {summary}
      </Txt>
      <Row wrap style={styles.buttons}>
        {picked.some(item => returnableOf(item).length > 0) && (
          <PillButton
            variant="secondary"
            label={t('giveBack.action')}
            onPress={() => onDecide('giveBack')}
          />
        )}
        <PillButton
          label={t(picked[0]?.needsReview ? 'review.tick' : 'review.reopen')}
          busy={isSaving}
          onPress={() => onDecide('tick')}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  count: { flexGrow: 1 },
  buttons: { flexShrink: 1 },
}));
