import type { ReviewItem } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { PillButton } from '../../buttons/PillButton';
import { Row } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { canDecide, type Decision } from '../decisions/decision';

interface Props {
  picked: ReviewItem[];
  isLocked: boolean;
  isTicking: boolean;
  onDecide: (decision: Decision, lines: ReviewItem[]) => void;
}

/** The last that applies is the main one. */
const IN_BULK = [
  'takeBack',
  'giveBack',
  'untick',
  'tick',
  'decline',
  'accept',
] as const;

export function SelectionBar({ picked, isLocked, isTicking, onDecide }: Props) {
  const { t } = useTranslation('timesheets');
  const styles = useStyles();
  const summary = t('review.selected', { number: picked.length });
  const offered = IN_BULK.map(decision => ({
    decision,
    lines: picked.filter(line => canDecide(decision, line, isLocked)),
  })).filter(({ lines }) => lines.length > 0);
  return (
    <View role="toolbar" aria-label={summary} style={styles.bar}>
      <Txt variant="label" aria-live="polite" style={styles.count}>
        {summary}
      </Txt>
      <Row wrap style={styles.buttons}>
        {offered.map(({ decision, lines }, index) => (
          <PillButton
            key={decision}
            variant={index === offered.length - 1 ? 'primary' : 'secondary'}
            label={
              t(`decision.${decision}`) +
              (lines.length < picked.length ? ` (${lines.length})` : '')
            }
            busy={isTicking && (decision === 'tick' || decision === 'untick')}
            onPress={() => onDecide(decision, lines)}
          />
        ))}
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
