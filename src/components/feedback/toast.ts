import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const show = (type: string, visibilityTime: number) => (message: string) => {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
};

export const toast = {
  success: show('success', 4000),
  info: show('info', 4000),
  error: show('error', 7000),
};
