import { i18n } from '../../../i18n/i18n';

/** "85 m" or "1.2 km". */
export const distanceText = (metres: number) =>
  Math.round(metres) < 1000
    ? i18n.t('maps:metres', { length: Math.round(metres) })
    : i18n.t('maps:kilometres', { length: Math.round(metres / 100) / 10 });

const HECTARE_M2 = 10_000;

/** "850 m²" or "3.1 ha". */
export const areaText = (squareMetres: number) =>
  Math.round(squareMetres) < HECTARE_M2
    ? i18n.t('maps:squareMetres', {
        area: Math.round(squareMetres).toLocaleString('en'),
      })
    : i18n.t('maps:hectares', {
        area: (squareMetres / HECTARE_M2).toLocaleString('en', {
          maximumFractionDigits: 1,
        }),
      });
