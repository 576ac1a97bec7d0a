import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { iconSize, radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Txt } from '../text/Txt';
import { Tappable } from './Tappable';

interface Neighbour {
  /** Short, like "Dec 16–31". */
  label: string;
  /** Like "Previous period". */
  spokenLabel: string;
  onPress: () => void;
}

interface Props {
  current: string;
  caption?: string;
  previous?: Neighbour;
  next?: Neighbour;
}

/** Narrower than this, the neighbours' names would crowd out the current one. */
const NAMES_FROM_WIDTH = 380;

/** Previous, current and next: pay periods, roster weeks, years. */
export function RangeSwitcher({ current, caption, previous, next }: Props) {
  return (
    <View style={styles.row}>
      <Step to={previous} side="previous" />
      <View style={styles.current} aria-live="polite">
        <Txt variant="heading" tone="good" align="center">
          {current}
        </Txt>
        {!!caption && (
          <Txt variant="caption" tone="muted" align="center">
            {caption}
          </Txt>
        )}
      </View>
      <Step to={next} side="next" />
    </View>
  );
}

function Step({ to, side }: { to?: Neighbour; side: 'previous' | 'next' }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const Arrow = side === 'previous' ? ChevronLeft : ChevronRight;
  return (
    <View style={styles.side}>
      {to && (
        <Tappable
          aria-label={`${to.spokenLabel}, ${to.label}`}
          onPress={to.onPress}
          style={[styles.step, side === 'next' && styles.mirrored]}
        >
          <Arrow size={iconSize.medium} color={colors.text} aria-hidden />
          {width / fontScale >= NAMES_FROM_WIDTH && (
            <Txt
              variant="caption"
              tone="muted"
              align={side === 'next' ? 'right' : 'left'}
              style={styles.name}
            >
              {to.label}
            </Txt>
          )}
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  current: { maxWidth: '60%' },
  side: { flex: 1, minHeight: 48 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
  },
  mirrored: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
});
