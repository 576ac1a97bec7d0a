import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../../themes/colors';
import { radius, space } from '../../themes/metrics';
import { Notice } from './Notice';

const toastOf =
  (tone: Tone): ToastConfig[string] =>
  ({ text1 = '', isVisible }) =>
    // A hidden toast stays mounted, where a screen reader would still find it.
    isVisible && (
      <View style={styles.frame}>
        <View style={styles.lifted}>
          <Notice tone={tone} message={text1} />
        </View>
      </View>
    );

const config: ToastConfig = {
  success: toastOf('good'),
  error: toastOf('bad'),
  info: toastOf('neutral'),
};

/** Mounted once, above everything else. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + space.sm} />;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: space.lg,
    pointerEvents: 'none',
  },
  lifted: {
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0,0,0,0.35)',
  },
});
