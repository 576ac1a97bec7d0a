import { useIsFocused } from '@react-navigation/native';
import { inForeground } from '../services/device/appState';
import { useObservable } from './useObservable';

/** This screen is on top, and the app is in the foreground. */
export function useIsInView() {
  const isFocused = useIsFocused();
  return useObservable(inForeground) && isFocused;
}
