import {
  type BucketMinutes,
  listBuckets,
  MULTIPLIER_SCALE,
  multiplierOf,
} from './buckets';

export interface PaidTime {
  /** Centavos an hour. */
  hourlyRate: number;
  buckets: BucketMinutes;
}

/** In centavos. */
export interface Pay {
  grossPay: number;
  premiumPay: number;
  totalPay: number;
}

const roundHalfUp = (amount: bigint, divisor: number) =>
  Number((amount * 2n + BigInt(divisor)) / BigInt(divisor * 2));

/** Sums exactly and rounds once, so pass all of a guard's lines together. */
export function payFor(lines: readonly PaidTime[]): Pay {
  let plain = 0n;
  let weighted = 0n;
  for (const { hourlyRate, buckets } of lines) {
    for (const bucket of listBuckets(buckets)) {
      const amount = BigInt(hourlyRate) * BigInt(bucket.minutes);
      plain += amount;
      weighted += amount * BigInt(multiplierOf(bucket));
    }
  }
  const grossPay = roundHalfUp(plain, 60);
  const totalPay = roundHalfUp(weighted, 60 * MULTIPLIER_SCALE);
  return { grossPay, premiumPay: totalPay - grossPay, totalPay };
}
