import { offsetBy } from '@guard/core/geofence/distance';
import { LIVE_STATES, type LiveState } from '@guard/core/schemas/live';
import fc from 'fast-check';
import { clusterMarkers } from './clusters';

const marker = (id: number, state: LiveState, eastM: number) => ({
  id: String(id),
  state,
  label: '',
  position: offsetBy({ lat: 14.55, lng: 121.02 }, eastM, 0),
});
const cluster = (markers: ReturnType<typeof marker>[], zoom: number) =>
  clusterMarkers(markers, zoom, () => '');

test('a cluster shows its worst state and how many are in it, and leaves out the selected guard', () => {
  const selected = { ...marker(4, 'on_post', 30), selected: true };
  expect(
    cluster(
      [
        marker(1, 'on_post', 0),
        marker(2, 'outside', 10),
        marker(3, 'stale', 20),
        selected,
      ],
      12,
    ),
  ).toMatchObject([{ state: 'outside', tally: '1/3' }, selected]);
});

test('a cluster keeps its pin when its guards change order, or move less than a pixel', () => {
  const [before] = cluster(
    [marker(1, 'on_post', 0), marker(2, 'on_post', 10)],
    12,
  );
  const [after] = cluster(
    [marker(2, 'on_post', 11), marker(1, 'on_post', 0)],
    12,
  );
  expect(after).toMatchObject({ id: before!.id, position: before!.position });
});

test('at any zoom each guard is in one pin, and one who is outside is under a red one', () => {
  const guards = fc.array(
    fc.tuple(fc.constantFrom(...LIVE_STATES), fc.nat(20_000)),
    { maxLength: 200, size: 'max' },
  );
  fc.assert(
    fc.property(guards, fc.integer({ min: 8, max: 40 }), (given, halfSteps) => {
      const markers = given.map(([state, eastM], id) =>
        marker(id, state, eastM),
      );
      const pins = cluster(markers, halfSteps / 2);
      expect(
        pins.flatMap(pin => pin.members.map(({ id }) => id)).sort(),
      ).toEqual(markers.map(({ id }) => id).sort());
      for (const { state, members } of pins) {
        expect(state === 'outside').toBe(
          members.some(member => member.state === 'outside'),
        );
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
