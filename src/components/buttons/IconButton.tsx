import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '../../themes/colors';
import { iconSize, radius } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from './Tappable';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** On a disc, to stand out over a map. */
  filled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  tone,
  filled,
  style,
  ...press
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable
      {...press}
      aria-label={label}
      style={[styles.button, filled && styles.filled, style]}
    >
      <Icon
        size={iconSize.large}
        color={tone ? colors[tone].text : colors.text}
        aria-hidden
      />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
