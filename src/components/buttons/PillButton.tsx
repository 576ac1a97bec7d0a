import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Txt } from '../text/Txt';
import { Tappable } from './Tappable';

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busy = false,
  disabled,
  spokenLabel,
  style,
}: PillButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = {
    primary: colors.good.onFill,
    secondary: colors.text,
    danger: colors.bad.text,
    quiet: colors.good.text,
  }[variant];
  return (
    <Tappable
      once
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      // Not disabled while busy: that would drop the keyboard's focus.
      onPress={() => !busy && onPress()}
      style={[styles.pill, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        Icon && <Icon size={iconSize.medium} color={color} aria-hidden />
      )}
      <Txt variant="label" align="center" style={[styles.label, { color }]}>
        {label}
      </Txt>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.good.fill },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: {
    borderWidth: 1,
    borderColor: colors.bad.fill,
    backgroundColor: colors.bad.tint,
  },
  quiet: { paddingHorizontal: space.md },
}));
