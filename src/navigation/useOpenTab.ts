import {
  CommonActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { TabParams } from '../constants/routes';
import { keepInHistory } from '../services/device/backButton';

/**
 * Opens a tab from any depth. Popping the stack would rewind a browser's
 * history too, so a new stack takes its place, and Back returns to the old one.
 */
export function useOpenTab(stack: NavigationState) {
  const navigation = useNavigation();
  const awaitedKey = useRef<string>(undefined);
  useLayoutEffect(() => {
    if (stack.key === awaitedKey.current) {
      awaitedKey.current = undefined;
      keepInHistory();
    }
  }, [stack.key]);

  return (screen: keyof TabParams) => {
    const [tabs] = stack.routes;
    if (stack.index === 0 || tabs?.name !== 'Tabs') {
      navigation.navigate('Tabs', { screen }, { pop: true });
      return;
    }
    const key = (awaitedKey.current = uuid());
    const routes = [{ ...tabs, params: { screen } }];
    navigation.dispatch(
      CommonActions.reset({ ...stack, key, index: 0, routes }),
    );
  };
}
