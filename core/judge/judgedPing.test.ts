import { expect, test } from 'vitest';
import type { Aor } from '../geofence/aor';
import { offsetBy } from '../geofence/distance';
import { judgePing, proximityOf } from './judgedPing';

const center = { lat: 14.5547, lng: 121.0244 };
const aor: Aor = { shape: 'circle', center, radiusM: 100 };
const beyond = (metres: number) => offsetBy(center, 100 + metres, 0);

test.each([
  ['in the AOR', center, 5000, 'near'],
  ['out by twice its accuracy', beyond(120), 60, 'near'],
  ['out by more', beyond(121), 60, 'far'],
  ['500 m out', beyond(500), 700, 'near'],
  ['501 m out', beyond(501), 700, null],
  ['with no accuracy, in the AOR', center, 0, null],
  ['with no accuracy, 9 km out', beyond(9000), -1, null],
  ['at 0, 0', { lat: 0, lng: 0 }, 10, null],
])('an unknown fix %s', (_name, position, accuracyM, proximity) => {
  const ping = judgePing({ ...position, accuracyM, at: 0 }, aor, 50);
  expect([ping.verdict, proximityOf(ping)]).toEqual(['unknown', proximity]);
});
