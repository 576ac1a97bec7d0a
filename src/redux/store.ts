import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import { i18n } from '../i18n/i18n';
import { inForeground } from '../services/device/appState';
import { network } from '../services/device/network';
import { storage } from '../services/device/storage';
import { session } from '../services/session/session';
import { api } from './api';
import { preferences, preferencesFormat } from './preferences';

const persistedPreferences = persistReducer(
  {
    key: 'preferences',
    version: preferencesFormat.version,
    timeout: 0,
    storage: {
      getItem: async (key: string) => storage.preferences.getString(key),
      setItem: async (key: string, value: string) =>
        storage.preferences.set(key, value),
      removeItem: async (key: string) => storage.preferences.remove(key),
    },
    // When this throws, the defaults stand.
    migrate: async stored =>
      stored && {
        ...preferencesFormat.open(stored._persist.version, stored),
        _persist: stored._persist,
      },
  },
  preferences.reducer,
);

export const store = configureStore({
  reducer: { preferences: persistedPreferences, api: api.reducer },
  middleware: defaults =>
    // Both checks walk the whole cache, which may hold thousands of guards.
    defaults({ serializableCheck: false, immutableCheck: false }).concat(
      api.middleware,
    ),
  devTools: __DEV__,
});

type StoreState = ReturnType<typeof store.getState>;
export const useStoreSelector = useSelector.withTypes<StoreState>();
export const useStoreDispatch = useDispatch.withTypes<typeof store.dispatch>();

function followLanguage() {
  const { language } = store.getState().preferences;
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}

function clearCacheOnSignOut() {
  if (!session.get()) {
    store.dispatch(api.util.resetApiState());
  }
}

/** Call once storage is unlocked. Resolves when the preferences are read. */
export function startStore() {
  store.subscribe(followLanguage);
  session.subscribe(clearCacheOnSignOut);
  setupListeners(store.dispatch, (dispatch, actions) => {
    const stops = [
      inForeground.subscribe(() =>
        dispatch(
          inForeground.get() ? actions.onFocus() : actions.onFocusLost(),
        ),
      ),
      network.link.subscribe(() =>
        dispatch(
          network.link.get().connected
            ? actions.onOnline()
            : actions.onOffline(),
        ),
      ),
    ];
    return () => stops.forEach(stop => stop());
  });
  return new Promise<void>(resolve => persistStore(store, null, resolve));
}
