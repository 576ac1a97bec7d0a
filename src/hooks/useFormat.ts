import { useSyncExternalStore } from 'react';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import { useSession } from './useSession';

const shared = new Map<string, Formatters>();

function onLanguageChange(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** The agency's time zone, and formatters for it in the chosen language. */
export function useFormat() {
  // Every row of every list comes here, and `useTranslation` is slow to mount.
  const language = useSyncExternalStore(onLanguageChange, () => i18n.language);
  const { timezone } = useSession().agency;
  const key = `${timezone} ${language}`;
  const formatters = shared.get(key) ?? createFormatters(timezone, language);
  shared.set(key, formatters);
  return formatters;
}
