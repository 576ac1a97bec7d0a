import { displayPesos } from '@guard/core/money/pesos';
import type { Deduction, PaidBucket } from '@guard/core/schemas/line';
import type { PayPeriod } from '@guard/core/schemas/period';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { causeWords } from '../flags/SilenceCause';

/** "+₱120.00" or "−₱120.00". */
export const signedPesos = (pesos: string) =>
  `${Number(pesos) > 0 ? '+' : ''}${displayPesos(pesos)}`;

export const unsigned = (pesos: string) => pesos.replace('-', '');

export const isZeroPesos = (pesos: string) => Number(pesos) === 0;

/** "1,234:05", for columns of hours. */
export const hoursAndMinutes = (minutes: number) =>
  `${String(Math.floor(minutes / 60)).replace(/\B(?=(\d{3})+$)/g, ',')}:${String(minutes % 60).padStart(2, '0')}`;

export const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** The sentences and names that more than one timesheet screen uses. */
export function useWording() {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  return {
    periodName: ({ startDate, endDate }: PayPeriod) =>
      format.dateRange(startDate, endDate),

    signedTime: (minutes: number) =>
      `${minutes < 0 ? '−' : '+'} ${format.minutes(Math.abs(minutes))}`,

    deduction: ({ kind, from, to, minutes, sharedMin, ...reason }: Deduction) =>
      [
        t([`deduction.${kind}`, 'deduction.other'], {
          name: t(`segment.${kind}`),
          from: format.time(from),
          to: format.time(to),
          time: format.minutes(minutes),
        }),
        reason.cause && `${causeWords(reason)}.`,
        sharedMin > 0 &&
          t('deduction.shared', { time: format.minutes(sharedMin) }),
      ]
        .filter(Boolean)
        .join(' '),

    /** Nothing, where the paid time is the same. */
    afterLock: (wouldMin: number, lockedMin: number) =>
      wouldMin !== lockedMin &&
      t('afterLock.would', {
        would: format.minutes(wouldMin),
        paid: format.minutes(lockedMin),
      }),

    bucket: ({ dayType, restDay, overtime, night }: PaidBucket) =>
      joined(
        (dayType !== 'ordinary' || !(restDay || overtime || night)) &&
          t(`dayType.${dayType}`),
        restDay && t('bucket.restDay'),
        overtime && t('bucket.overtime'),
        night && t('bucket.night'),
      ),
  };
}
