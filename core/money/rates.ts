import { formatDecimal, parseDecimal } from './pesos';

/** Wages are set by the day, and any number of centavos ÷ 8 ends within these. */
const RATE_DECIMALS = 5;
const HOURS_PER_DAY = 8;

/** An hourly rate is held as a whole number of these. */
export const RATE_UNITS_PER_CENTAVO = 10 ** (RATE_DECIMALS - 2);

export const RATE_BASES = ['hour', 'day'] as const;
export type RateBasis = (typeof RATE_BASES)[number];

const BY_THE_DAY = /\/\s*day\s*$/i;

/** A typed rate is by the hour unless it ends in "/day". */
export const splitRate = (typed: string) => ({
  amount: typed.replace(BY_THE_DAY, ''),
  basis: (BY_THE_DAY.test(typed) ? 'day' : 'hour') as RateBasis,
});

export const joinRate = (amount: string, basis: RateBasis) =>
  basis === 'day' ? `${amount}/day` : amount;

/** The exact hourly rate from "86.875" or "₱695/day", or null. */
export function parseRate(typed: string) {
  const { amount, basis } = splitRate(typed);
  const units = parseDecimal(amount, RATE_DECIMALS);
  const hours = basis === 'day' ? HOURS_PER_DAY : 1;
  return units !== null && units % hours === 0 ? units / hours : null;
}

/** "86.88" or "86.875": two decimals, and more only where the rate has them. */
export const toRate = (units: number) =>
  formatDecimal(units, RATE_DECIMALS).replace(/0{1,3}$/, '');

/** "695.00" from "86.875". */
export const dailyRateOf = (rate: string) =>
  toRate((parseRate(rate) ?? 0) * HOURS_PER_DAY);

/** In pesos. Narrow enough that a day's wage typed as an hour's, or the reverse, falls outside. */
const LIKELY_DAILY_RATE = { least: 300, most: 2000 };

export function isLikelyRate(rate: string) {
  const daily = Number(dailyRateOf(rate));
  return daily >= LIKELY_DAILY_RATE.least && daily <= LIKELY_DAILY_RATE.most;
}
