import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const TIME_TO_ACT = 10_000;

const show =
  (type: string, timeToRead: number) =>
  (message: string, action?: ToastAction) => {
    Toast.show({
      type,
      text1: message,
      props: { action },
      visibilityTime: action ? TIME_TO_ACT : timeToRead,
    });
    AccessibilityInfo.announceForAccessibility(message);
  };

export const toast = {
  success: show('success', 4000),
  info: show('info', 4000),
  error: show('error', 7000),
};
