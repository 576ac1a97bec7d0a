import { i18n } from '../../../i18n/i18n';

/** "85 m" or "1.2 km". */
export const distanceText = (metres: number) =>
  Math.round(metres) < 1000
    ? i18n.t('maps:metres', { length: Math.round(metres) })
    : i18n.t('maps:kilometres', { length: Math.round(metres / 100) / 10 });
