import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { LatLng } from '../geofence/aor';
import { distanceM } from '../geofence/distance';
import { PASTE_MAX_LENGTH, readPositions } from './readPositions';

const AYALA = { lat: 14.5547, lng: 121.0244 };

function expectPositions(pasted: string, expected: LatLng[]) {
  const result = readPositions(pasted);
  expect(result).toHaveProperty('positions.length', expected.length);
  const positions = 'positions' in result ? result.positions : [];
  expected.forEach((position, index) =>
    expect(distanceM(position, positions[index]!)).toBeLessThan(2),
  );
}

test.each([
  '14.5547, 121.0244',
  '  14.5547,121.0244\n',
  '14.5547\t121.0244',
  '(14.5547, 121.0244)',
  '14.5547; 121.0244',
  '14,5547 121,0244',
  '14,5547, 121,0244',
  '121.0244, 14.5547',
  '\u200e14.5547°\u00a0N, 121.0244°\u00a0E',
  '121.0244 E 14.5547 N',
  'N14.5547 E121.0244',
  'Lat 14.5547° Long 121.0244°',
  'Longitude: 121.0244\nLatitude: 14.5547',
  '{"lat": 14.5547, "lng": 121.0244}',
  '14°33\'16.9"N 121°01\'27.8"E',
  '14° 33′ 16.9″ N, 121° 1′ 27.8″ E',
  '14º33’16.9”n 121º01’27.8”e',
  "14°33'16.9'' 121°01'27.8''",
  '14 33 16.9 N 121 1 27.8 E',
  "N 14° 33.282' E 121° 01.464'",
  'geo:14.5547,121.0244;u=35',
  'https://www.google.com/maps/@14.5547,121.0244,17z',
  'https://maps.google.com/?q=14.5547,121.0244',
  'google.com/maps?q=14.5547, 121.0244',
  'https://www.google.com/maps/search/?api=1&query=14.5547%2C121.0244',
  'https://www.google.com/maps/search/14.5547,+121.0244?entry=tts',
  'Gate 2 https://www.google.com/maps/place/Gate+2/@14.55,121.02,17z/data=!4m6!3m5!8m2!3d14.5547!4d121.0244!16s',
  'https://waze.com/ul?ll=14.5547%2C121.0244&navigate=yes',
  '14.5547, 121.0244 https://maps.app.goo.gl/AbC123',
  'POINT (121.0244 14.5547)',
  'POINT(14.5547 121.0244)',
  'SRID=4326;POINT Z (121.0244 14.5547 19.5)',
  '121.0244,14.5547,19',
  '{"type":"Point","coordinates":[121.0244, 14.5547, 19.25]}',
  'https://www.google.com/maps/dir//14.5547,121.0244/@14.58,121.0,13z',
  'https://www.google.com/maps/dir/14.6,121.1/14.5547,+121.0244',
  'https://www.google.com/maps/dir/Home/14.5547,121.0244/@14.58,121.0,13z/data=!4m9!4m8!1m5!1m1!1s0x1:0x2!2m2!1d121.1!2d14.6!1m0',
  'https://www.google.com/maps/dir/Home/Gate/@14.58,121.0,13z/data=!1m5!1m1!1s0x1!2m2!1d121.1!2d14.6!1m5!1m1!1s0x2!2m2!1d121.0244!2d14.5547!3e0',
  'https://www.google.com/maps/dir/?api=1&origin=14.6,121.1&destination=14.5547%2C121.0244',
  'https://maps.google.com/?saddr=14.6,121.1&daddr=14.7,121.2+to:14.5547,121.0244',
  'https://www.waze.com/live-map/directions?from=ll.14.6%2C121.1&to=ll.14.5547%2C121.0244',
  'https://www.openstreetmap.org/?mlat=14.5547&mlon=121.0244#map=13/14.58/121.00',
  'openstreetmap.org/#map=19/14.5547/121.0244',
  'https://www.openstreetmap.org/directions?route=14.6%2C121.1%3B14.5547%2C121.0244#map=13/14.58/121.00',
])('reads %j', pasted => expectPositions(pasted, [AYALA]));

test.each([
  '14.551, 121.021\n14.551, 121.023\r\n14.553, 121.022\n',
  '14.551,121.021; 14.551,121.023; 14.553,121.022',
  '1. 14.551, 121.021\n2) 14.551, 121.023\nCorner 3: 14.553, 121.022',
  'lat,lng\n14.551,121.021\n14.551,121.023\n14.553,121.022',
  '121.021,14.551,0 121.023,14.551,0 121.022,14.553,0',
  '{"type":"Polygon","coordinates":[[[121.021,14.551],[121.023,14.551],[121.022,14.553]]]}',
  'POLYGON((121.021 14.551, 121.023 14.551, 121.022 14.553))',
  'POLYGON((14.551 121.021, 14.551 121.023, 14.553 121.022))',
  'MULTIPOLYGON Z (((121.021 14.551 19, 121.023 14.551 19, 121.022 14.553 19)))',
  '121.021,14.551,19 121.023,14.551,19 121.022,14.553,19',
  '14.551, 121.021, 19.5\n14.551, 121.023, 0\n14.553, 121.022, -2',
  '<LinearRing><coordinates>\n\t121.021,14.551,19 121.023,14.551,19.5\n121.022,14.553,0 </coordinates></LinearRing>',
  '{"coordinates": [[[121.021, 14.551, 19], [121.023, 14.551, 19], [121.022, 14.553, 19]]], "type": "Polygon"}',
])('reads the corners in %j', pasted =>
  expectPositions(pasted, [
    { lat: 14.551, lng: 121.021 },
    { lat: 14.551, lng: 121.023 },
    { lat: 14.553, lng: 121.022 },
  ]),
);

test.each([
  ['', 'unreadable'],
  ['Ayala Avenue, Makati', 'unreadable'],
  ['14.5547', 'unreadable'],
  ['14.5547, 121.0244, 14.5550', 'unreadable'],
  ['14 33 17 121 1 28', 'unreadable'],
  ['14°75\'00"N 121°01\'27.8"E', 'unreadable'],
  ['14.5547 N 121.0244 N', 'unreadable'],
  ['-14.5547 N 121.0244 E', 'unreadable'],
  ['7Q63H23F+VQ', 'unreadable'],
  ['145.547, 121.0244', 'out_of_range'],
  ['14.551, 121.021\n121.023, 14.551', 'out_of_range'],
  ...[
    'https://maps.app.goo.gl/AbC123',
    'https://www.google.com/maps/dir/14.6,121.1/Gate/@14.58,121.0,13z',
    'https://www.google.com/maps/dir/14.6,121.1//@14.58,121.0,13z',
    'https://www.google.com/maps/search/bank/@14.58,121.0,13z',
    'https://maps.google.com/?daddr=Gate&ll=14.58,121.0',
    'https://www.waze.com/live-map/directions?to=place.abc&from=ll.14.6%2C121.1',
  ].map(link => [link, 'link_without_coordinates']),
  ['<coordinates>121.1,14.1</coordinates>'.repeat(2), 'several_shapes'],
  [
    'POLYGON((1.1 1.1, 2.1 1.1, 1.1 2.1), (1.2 1.2, 1.3 1.2, 1.2 1.3))',
    'several_shapes',
  ],
])('refuses %j rather than guess', (pasted, fault) => {
  expect(readPositions(pasted)).toEqual({ fault });
});

test('refuses a paste past the limit', () => {
  expect(readPositions('1'.repeat(PASTE_MAX_LENGTH + 1))).toEqual({
    fault: 'too_long',
  });
});

test('any position survives degrees, minutes and seconds', () => {
  const written = (tenths: number, [positive, negative]: string) => {
    const size = Math.abs(tenths);
    const minutes = Math.floor(size / 600);
    return `${Math.floor(minutes / 60)}°${minutes % 60}'${(size % 600) / 10}"${tenths < 0 ? negative : positive}`;
  };
  const tenthsUpTo = (degrees: number) =>
    fc.integer({ min: -degrees * 36_000, max: degrees * 36_000 });
  fc.assert(
    fc.property(tenthsUpTo(89), tenthsUpTo(179), (lat, lng) =>
      expectPositions(`${written(lat, 'NS')} ${written(lng, 'EW')}`, [
        { lat: lat / 36_000, lng: lng / 36_000 },
      ]),
    ),
    { seed: 1 },
  );
});
