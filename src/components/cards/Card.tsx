import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../themes/colors';
import { radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';

export interface CardProps {
  /** The colour of the bar at the left edge. */
  bar?: Tone;
  onPress?: () => void;
  /** Replaces the card's own text for screen readers. */
  spokenLabel?: string;
  /** Buttons go here and not among the children, so that no button holds another. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const BAR_WIDTH = 5;

export function Card({
  bar,
  onPress,
  spokenLabel,
  footer,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, bar && styles.barred, style]}>
      {bar && (
        <View style={[styles.bar, { backgroundColor: colors[bar].fill }]} />
      )}
      {onPress ? (
        <Tappable
          aria-label={spokenLabel}
          onPress={onPress}
          style={styles.body}
        >
          {children}
        </Tappable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardLine,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  barred: { paddingLeft: BAR_WIDTH, borderLeftWidth: 0 },
  bar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: BAR_WIDTH },
  // The card clips, so the focus ring is drawn inside.
  body: { gap: space.sm, padding: space.lg, outlineOffset: -2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
}));
