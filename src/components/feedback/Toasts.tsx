import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../../themes/colors';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { PillButton } from '../buttons/PillButton';
import { Notice } from './Notice';
import type { ToastAction } from './toast';

function Message(props: { tone: Tone; text: string; action?: ToastAction }) {
  const { tone, text, action } = props;
  const { tint } = useTheme().colors[tone];
  return (
    <View style={styles.frame}>
      <View style={[styles.lifted, { backgroundColor: tint }]}>
        <View style={styles.words}>
          <Notice tone={tone} message={text} />
        </View>
        {action && (
          <PillButton
            variant="quiet"
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const toastOf =
  (tone: Tone): ToastConfig[string] =>
  ({ text1 = '', isVisible, props }) =>
    // A hidden toast stays mounted, where a screen reader would still find it.
    isVisible && <Message tone={tone} text={text1} action={props?.action} />;

const config: ToastConfig = {
  success: toastOf('good'),
  error: toastOf('bad'),
  info: toastOf('neutral'),
};

/** Clear of a tab bar with its raised button, and of a form's Save. */
const ABOVE_THE_BARS = 112;

/** Mounted once, above everything else. */
export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_THE_BARS}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, pointerEvents: 'none' },
  lifted: {
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0,0,0,0.35)',
  },
});
