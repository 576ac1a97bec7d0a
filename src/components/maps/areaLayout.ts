import {
  aorCorners,
  isInView,
  projector,
  type Point,
  type Viewport,
} from './camera';
import type { MapArea } from './mapContent';

export const LABEL_SIZE = { width: 168, height: 22 };

const MAX_LABELS = 24;
const LABEL_CHARACTER_WIDTH = 7.5;
/** A label stays above the pin that stands on a small shape. */
const PIN_CLEARANCE = 22;
/** With more areas than this in view, those hidden under a pin are left out. */
const CROWD = 60;
const PIN_SIZE = 24;

export interface PlacedArea {
  area: MapArea;
  middle: Point;
  width: number;
  height: number;
}

export interface PlacedLabel extends Point {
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
    return isInView(middle, viewport, Math.max(width, height) / 2)
      ? { area, middle, width, height }
      : [];
  });
  return placed.length > CROWD
    ? placed.filter(({ width, height }) => Math.max(width, height) > PIN_SIZE)
    : placed;
}

const widthOf = ({ text }: PlacedLabel) =>
  Math.min(text.length * LABEL_CHARACTER_WIDTH + 16, LABEL_SIZE.width);

const collide = (one: PlacedLabel, other: PlacedLabel) =>
  Math.abs(one.x - other.x) < (widthOf(one) + widthOf(other)) / 2 &&
  Math.abs(one.y - other.y) < LABEL_SIZE.height;

/** The middle of each label, above its shape. Where two collide, an alert wins. */
export function placeLabels(areas: readonly PlacedArea[]) {
  const wanted = areas
    .flatMap(({ area, middle, height }): PlacedLabel | [] =>
      area.label
        ? {
            id: area.id,
            text: area.label,
            alert: area.tone === 'alert',
            x: middle.x,
            y:
              middle.y -
              Math.max(height / 2 + 4, PIN_CLEARANCE) -
              LABEL_SIZE.height / 2,
          }
        : [],
    )
    .sort((one, other) => Number(other.alert) - Number(one.alert));
  const kept: PlacedLabel[] = [];
  for (const label of wanted) {
    if (kept.length < MAX_LABELS && !kept.some(each => collide(each, label))) {
      kept.push(label);
    }
  }
  return kept;
}
