import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useSession } from './useSession';

const shared = new Map<string, Formatters>();

/** The agency's time zone, and formatters for it in the chosen language. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  const { timezone } = useSession().agency;
  const key = `${timezone} ${language}`;
  const formatters = shared.get(key) ?? createFormatters(timezone, language);
  shared.set(key, formatters);
  return formatters;
}
