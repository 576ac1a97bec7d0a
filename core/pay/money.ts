import { RATE_UNITS_PER_CENTAVO } from '../money/rates';
import {
  type BucketMinutes,
  listBuckets,
  MULTIPLIER_SCALE,
  multiplierOf,
} from './buckets';

interface PaidTime {
  /** As `parseRate` gives it. */
  hourlyRate: number;
  buckets: BucketMinutes;
}

/** In centavos. */
export interface Pay {
  grossPay: number;
  premiumPay: number;
  totalPay: number;
}

/** Exact amounts are whole numbers of these. */
const PARTS_PER_CENTAVO = BigInt(
  60 * MULTIPLIER_SCALE * RATE_UNITS_PER_CENTAVO,
);

const roundHalfUp = (parts: bigint) =>
  Number((parts + PARTS_PER_CENTAVO / 2n) / PARTS_PER_CENTAVO);

/** The exact amounts of all the lines up to each one. */
function runningSums(lines: readonly PaidTime[]) {
  let gross = 0n;
  let total = 0n;
  return lines.map(({ hourlyRate, buckets }) => {
    for (const bucket of listBuckets(buckets)) {
      const amount = BigInt(hourlyRate * bucket.minutes);
      gross += amount * BigInt(MULTIPLIER_SCALE);
      total += amount * BigInt(multiplierOf(bucket));
    }
    return { gross, premium: total - gross };
  });
}

const payOf = (grossPay: number, premiumPay: number): Pay => ({
  grossPay,
  premiumPay,
  totalPay: grossPay + premiumPay,
});

function rounded({ gross, premium } = { gross: 0n, premium: 0n }) {
  const grossPay = roundHalfUp(gross);
  return payOf(grossPay, roundHalfUp(gross + premium) - grossPay);
}

/** Sums exactly and rounds once, so pass all of a guard's lines together. */
export const payFor = (lines: readonly PaidTime[]) =>
  rounded(runningSums(lines).pop());

/**
 * Each line's share of `payFor(lines)`. Fractions of a centavo are carried to
 * the next line, so that sums by shift, post or client agree with the guard's.
 */
export function shareOutPay(lines: readonly PaidTime[]): Pay[] {
  const sums = runningSums(lines);
  const last = sums[sums.length - 1];
  const wholePremium = rounded(last).premiumPay;
  let given = payOf(0, 0);
  return sums.map(({ gross, premium }) => {
    const before = given;
    given = payOf(
      roundHalfUp(gross),
      premium === last?.premium
        ? wholePremium
        : Math.min(roundHalfUp(premium), wholePremium),
    );
    return payOf(
      given.grossPay - before.grossPay,
      given.premiumPay - before.premiumPay,
    );
  });
}
