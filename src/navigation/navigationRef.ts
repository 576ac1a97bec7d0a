import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from '../constants/routes';

/** For what stands outside the screens. */
export const navigationRef = createNavigationContainerRef<StackParams>();

export function openFlag(flagId: string) {
  if (navigationRef.isReady()) {
    navigationRef.navigate('FlagDetail', { flagId });
  }
}
