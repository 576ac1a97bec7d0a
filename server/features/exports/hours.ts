import type { Bucket, listBuckets } from '@guard/core/pay/buckets';

/** The kinds of hours that a client is billed by. Each is part of the first. */
export const HOUR_COLUMNS: Record<string, (bucket: Bucket) => boolean> = {
  Paid: () => true,
  Regular: bucket => !bucket.overtime,
  OT: bucket => bucket.overtime,
  Night: bucket => bucket.night,
  'Rest day': bucket => bucket.restDay,
  Holiday: bucket => bucket.dayType !== 'ordinary',
};

/** "7:50", which unlike 7.83 adds up exactly. */
export const asHours = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export const hoursOf = (buckets: ReturnType<typeof listBuckets>) =>
  Object.values(HOUR_COLUMNS).map((counts, column) => {
    const minutes = buckets.reduce(
      (sum, bucket) => (counts(bucket) ? sum + bucket.minutes : sum),
      0,
    );
    return minutes > 0 || column === 0 ? asHours(minutes) : '';
  });
