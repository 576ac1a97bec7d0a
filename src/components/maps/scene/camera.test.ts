import { distanceM } from '@guard/core/geofence/distance';
import fc from 'fast-check';
import { gridScale } from '../grid/gridScale';
import { cameraFitting, positionAt, projector, zoomedAbout } from './camera';

const SIZE = { width: 390, height: 600 };
const between = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });
const inPhilippines = fc.record({
  lat: between(5, 20),
  lng: between(117, 126),
});
const viewports = fc
  .record({ center: inPhilippines, zoom: between(10, 19) })
  .map(camera => ({ ...camera, ...SIZE }));
const points = fc.record({
  x: between(0, SIZE.width),
  y: between(0, SIZE.height),
});

test('a fit shows every position, clear of the insets', () => {
  const insets = { top: 90, right: 0, bottom: 200, left: 20 };
  fc.assert(
    fc.property(fc.array(inPhilippines, { minLength: 1 }), positions => {
      const project = projector({
        ...cameraFitting(positions, SIZE, insets),
        ...SIZE,
      });
      for (const { x, y } of positions.map(project)) {
        expect([x > 20, x < 390, y > 90, y < 400]).not.toContain(false);
      }
    }),
    { seed: 1 },
  );
});

test('zooming keeps the ground under the pointer', () => {
  fc.assert(
    fc.property(viewports, points, between(-3, 3), (viewport, point, steps) => {
      const zoomed = { ...zoomedAbout(point, steps, viewport), ...SIZE };
      expect(
        distanceM(positionAt(point, viewport), positionAt(point, zoomed)),
      ).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});

test('the scale bar is true to 1%', () => {
  fc.assert(
    fc.property(viewports, viewport => {
      const { metres, pixels } = gridScale(viewport);
      const [from, to] = [0, pixels].map(x =>
        positionAt({ x, y: 300 }, viewport),
      );
      expect(Math.abs(distanceM(from!, to!) / metres - 1)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});
