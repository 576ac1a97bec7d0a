import type { Cause } from '@guard/core/schemas/cause';
import type { ReviewItem } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { PillButton } from '../../buttons/PillButton';
import { Row } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { joined } from '../useWording';
import { isOffered, offerLabel, offersInBulk, type Offer } from './offers';

interface Props {
  picked: ReviewItem[];
  /** How many of them a search hides. */
  hidden: number;
  cause: Cause | undefined;
  isLocked: boolean;
  isTicking: boolean;
  onTake: (offer: Offer, lines: ReviewItem[]) => void;
}

export function SelectionBar({
  picked,
  hidden,
  cause,
  isLocked,
  isTicking,
  onTake,
}: Props) {
  const { t } = useTranslation('timesheets');
  const styles = useStyles();
  const summary = joined(
    t('review.selected', { number: picked.length }),
    hidden > 0 && t('review.hidden', { number: hidden }),
  );
  const offered = offersInBulk(cause)
    .map(offer => ({
      offer,
      lines: picked.filter(line => isOffered(offer, line, isLocked)),
    }))
    .filter(({ lines }) => lines.length > 0);
  return (
    <View role="toolbar" aria-label={summary} style={styles.bar}>
      <Txt variant="label" aria-live="polite" style={styles.count}>
        {summary}
      </Txt>
      <Row wrap style={styles.buttons}>
        {offered.map(({ offer, lines }, index) => (
          <PillButton
            key={offerLabel(offer)}
            variant={index === offered.length - 1 ? 'primary' : 'secondary'}
            label={
              offerLabel(offer) +
              (lines.length < picked.length ? ` (${lines.length})` : '')
            }
            busy={isTicking && (offer === 'tick' || offer === 'untick')}
            onPress={() => onTake(offer, lines)}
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
