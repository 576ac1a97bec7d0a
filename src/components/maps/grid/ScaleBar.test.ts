import { areasInView, placeLabels } from '../scene/areaLayout';
import { positionAt } from '../scene/camera';
import { scaleBarBox } from './ScaleBar';

const viewport = {
  center: { lat: 14.5, lng: 121 },
  zoom: 13,
  width: 390,
  height: 300,
};
const insets = { top: 0, right: 0, bottom: 0, left: 0 };

test.each([false, true])(
  'no label covers the scale bar (with tiles: %s)',
  hasTiles => {
    const bar = scaleBarBox({ viewport, insets, hasTiles });
    const labels = Array.from({ length: viewport.height }, (_, y) => {
      const center = positionAt({ x: 40, y }, viewport);
      const aor = { shape: 'circle', center, radiusM: 50 } as const;
      const areas = areasInView([{ id: 'gate', aor, label: 'Gate' }], viewport);
      return placeLabels(areas, [], viewport, [bar]);
    }).flat();
    expect(labels.length).toBeGreaterThan(250);
    expect(labels.filter(({ y }) => Math.abs(y - bar.y) < 26)).toEqual([]);
  },
);
