import { BackHandler } from 'react-native';

/** Gives Back to `close`, the latest first. Returns the function that ends this. */
export function takeBackButton(close: () => void) {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => listener.remove();
}

/** Lets a browser's Back return to a screen that is about to be replaced. */
export const keepInHistory = () => {};
