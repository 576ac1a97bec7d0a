import { displayPesos } from '@guard/core/money/pesos';
import { dailyRateOf, isLikelyRate } from '@guard/core/money/rates';
import type { Question } from '../../hooks/useQuestion';
import { i18n } from '../../i18n/i18n';

export const rateBothWays = (rate: string) => ({
  hourly: displayPesos(rate),
  daily: displayPesos(dailyRateOf(rate)),
});

export const questionAboutRate = (
  rate?: string | null,
): Question | undefined =>
  rate && !isLikelyRate(rate)
    ? {
        title: i18n.t('guards:rate.unlikelyTitle'),
        message: i18n.t('guards:rate.unlikely', rateBothWays(rate)),
        confirmLabel: i18n.t('guards:rate.keep'),
        cancelLabel: i18n.t('guards:rate.correct'),
      }
    : undefined;
