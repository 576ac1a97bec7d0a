import { AppState } from 'react-native';
import type { Observable } from '../observable';

/** iOS is `inactive` behind a system prompt, which is not leaving the app. */
export const inForeground: Observable<boolean> = {
  get: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let last = inForeground.get();
    const subscription = AppState.addEventListener('change', () => {
      if (last !== inForeground.get()) {
        last = !last;
        listener();
      }
    });
    return () => subscription?.remove();
  },
};
