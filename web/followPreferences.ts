import { store } from '../src/redux/store';

/** The page's language guides screen readers, and its scheme colours scroll bars. */
export function followPreferences() {
  const page = document.documentElement;
  let applied: unknown;
  store.subscribe(() => {
    const { preferences } = store.getState();
    if (preferences !== applied) {
      applied = preferences;
      page.lang = preferences.language;
      page.style.colorScheme = preferences.theme;
    }
  });
}
