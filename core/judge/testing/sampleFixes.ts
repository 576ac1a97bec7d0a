import type { Aor, Fix } from '../../geofence/aor';
import { offsetBy } from '../../geofence/distance';
import { judgePing } from '../judgedPing';

const MAKATI = { lat: 14.5547, lng: 121.0244 };
const CEBU = { lat: 10.3157, lng: 123.8854 };

/** The post that the server's tests and the phone's both start with. */
const AOR: Aor = { shape: 'circle', center: MAKATI, radiusM: 100 };

const east = (metres: number, accuracyM: number) => ({
  ...offsetBy(MAKATI, metres, 0),
  accuracyM,
  mocked: false,
});

/** One of each sort that the rules tell apart, under the default accuracy limit. */
export const FIXES = {
  inside: east(0, 10),
  outside: east(400, 10),
  'just outside': east(120, 30),
  'a jump away': east(4100, 10),
  'in Cebu': { ...CEBU, accuracyM: 10, mocked: false },
  mocked: { ...east(0, 5), mocked: true },
  near: east(340, 700),
  far: east(9000, 51),
  unknown: east(2000, 17_000),
  'at 0, 0': { lat: 0, lng: 0, accuracyM: 10, mocked: false },
} satisfies Record<string, Fix>;
export type Sort = keyof typeof FIXES;

export const samplePing = (sort: Sort, at: number) => ({
  sort,
  ...judgePing({ ...FIXES[sort], at }, AOR, 50),
});
