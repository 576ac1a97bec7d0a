import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { isSecondPress } from './isSecondPress';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** A double press counts once, whatever its first half has moved under the finger. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TOGGLE_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web answers the space bar only on buttons. */
const pressOnSpace = (onPress: () => void) => ({
  onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
    if (event.nativeEvent.key === ' ') {
      event.preventDefault();
      onPress();
    }
  },
});

let pressedOnce: NativeTouchEvent | undefined;

function counts(event: GestureResponderEvent | undefined, once: boolean) {
  const press = event?.nativeEvent;
  if (press && pressedOnce && isSecondPress(press, pressedOnce)) {
    return false;
  }
  pressedOnce = once ? press : undefined;
  return true;
}

/** The base of everything tappable: a role, a thumb's size and a pressed look. */
export function Tappable({
  role = 'button',
  onPress,
  once = false,
  style,
  ...pressable
}: Props) {
  const { colors } = useTheme();
  const takesSpace =
    Platform.OS === 'web' && TOGGLE_ROLES.includes(role) && !pressable.disabled;
  return (
    <Pressable
      {...pressable}
      {...(takesSpace && pressOnSpace(onPress))}
      role={role}
      onPress={event => counts(event, once) && onPress()}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
