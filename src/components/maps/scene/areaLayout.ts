import {
  aorCorners,
  isInView,
  OVERSCAN,
  projector,
  type Point,
  type Size,
  type Viewport,
} from './camera';
import type { MapArea, MapMarker } from './mapContent';

export const LABEL_SIZE = { width: 200, height: 22 };

const LABEL_CHARACTER_WIDTH = 6.5;
/** A label stays above the pin that stands on a small shape. */
const PIN_CLEARANCE = 22;
/** With more areas than this in view, those hidden under a pin are left out. */
const CROWD = 60;
const PIN_BOX = { width: 48, height: 26 };

export interface PlacedArea {
  area: MapArea;
  middle: Point;
  width: number;
  height: number;
}

interface PlacedLabel extends Point {
  id: string;
  text: string;
  alert: boolean;
}

export function areasInView(areas: readonly MapArea[], viewport: Viewport) {
  const project = projector(viewport);
  const placed = areas.flatMap((area): PlacedArea | [] => {
    const [northWest, southEast] = aorCorners(area.aor);
    const from = project(northWest);
    const to = project(southEast);
    const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    const width = to.x - from.x;
    const height = to.y - from.y;
    return isInView(middle, viewport, OVERSCAN + Math.max(width, height) / 2)
      ? { area, middle, width, height }
      : [];
  });
  return placed.length > CROWD
    ? placed.filter(
        ({ width, height }) => Math.max(width, height) > PIN_BOX.height,
      )
    : placed;
}

/** Its point is its middle. */
export type Box = Point & Size;

const collide = (one: Box, other: Box) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2;

/** Above the shape, else below it, and never off the side of the view. */
function spotsFor(
  { middle, height }: PlacedArea,
  text: string,
  view: Size,
): Box[] {
  const width = Math.min(
    text.length * LABEL_CHARACTER_WIDTH + 16,
    LABEL_SIZE.width,
  );
  const x = Math.min(Math.max(middle.x, width / 2), view.width - width / 2);
  const reach = Math.max(height / 2 + 4, PIN_CLEARANCE) + LABEL_SIZE.height / 2;
  return [middle.y - reach, middle.y + reach]
    .map(y => ({ x, y, width, height: LABEL_SIZE.height }))
    .filter(spot => isInView(spot, view, -LABEL_SIZE.height / 2));
}

/** The middle of each label that has room. Alerts choose first, and none covers a pin or what is `reserved`. */
export function placeLabels(
  areas: readonly PlacedArea[],
  pins: readonly MapMarker[],
  viewport: Viewport,
  reserved: Box[] = [],
) {
  const project = projector(viewport);
  const taken = reserved.concat(
    pins.map(pin => ({ ...project(pin.position), ...PIN_BOX })),
  );
  const isAlert = ({ area }: PlacedArea) => area.tone === 'alert';
  const labels: PlacedLabel[] = [];
  const centred = areas.filter(({ middle }) => isInView(middle, viewport, 0));
  for (const placed of [
    ...centred.filter(isAlert),
    ...centred.filter(each => !isAlert(each)),
  ]) {
    const { id, label: text } = placed.area;
    const spot =
      text &&
      spotsFor(placed, text, viewport).find(
        box => !taken.some(other => collide(box, other)),
      );
    if (text && spot) {
      taken.push(spot);
      labels.push({ id, text, alert: isAlert(placed), x: spot.x, y: spot.y });
    }
  }
  return labels;
}
