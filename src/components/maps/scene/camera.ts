import type { Aor, LatLng } from '@guard/core/geofence/aor';
import {
  boundsAround,
  boundsOf,
  type Bounds,
} from '@guard/core/geofence/extent';

// Web Mercator, as Google draws it. For drawing only: verdicts come from core.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Camera {
  center: LatLng;
  zoom: number;
}

/** A camera and the size of the view that it fills. */
export interface Viewport extends Camera, Size {}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 20;
export const TILE_SIZE = 256;
/** How far beyond its edges a view is drawn, so that a pan can slide the drawing. */
export const OVERSCAN = 64;

const CLOSEST_FIT_ZOOM = 19;
const LONE_POINT_ZOOM = 17.5;
/** Room for a label above the content, and for the controls beside it. */
const FIT_MARGIN = { x: 80, y: 46 };
const MAX_LATITUDE = 85;
const EQUATOR_M = 40_075_017;
const RADIANS = Math.PI / 180;

const METRO_MANILA: Camera = { center: { lat: 14.58, lng: 121.02 }, zoom: 11 };

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export const worldSize = (zoom: number) => TILE_SIZE * 2 ** zoom;

/** The world as a unit square. */
function toWorld({ lat, lng }: LatLng): Point {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

const fromWorld = ({ x, y }: Point): LatLng => ({
  lat: Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS,
  lng: (clamp(x, 0, 1) - 0.5) * 360,
});

export const metresPerPixel = (lat: number, zoom: number) =>
  (EQUATOR_M * Math.cos(lat * RADIANS)) / worldSize(zoom);

/** A function from positions to points in the view. */
export function projector({ center, zoom, width, height }: Viewport) {
  const middle = toWorld(center);
  const scale = worldSize(zoom);
  return (position: LatLng): Point => {
    const { x, y } = toWorld(position);
    return {
      x: (x - middle.x) * scale + width / 2,
      y: (y - middle.y) * scale + height / 2,
    };
  };
}

export function positionAt(point: Point, viewport: Viewport): LatLng {
  const middle = toWorld(viewport.center);
  const scale = worldSize(viewport.zoom);
  return fromWorld({
    x: middle.x + (point.x - viewport.width / 2) / scale,
    y: middle.y + (point.y - viewport.height / 2) / scale,
  });
}

export const isInView = ({ x, y }: Point, size: Size, margin = OVERSCAN) =>
  x >= -margin &&
  x <= size.width + margin &&
  y >= -margin &&
  y <= size.height + margin;

/** The middle of the part of the view that nothing covers. */
export const clearMiddle = (size: Size, insets: Insets): Point => ({
  x: (size.width + insets.left - insets.right) / 2,
  y: (size.height + insets.top - insets.bottom) / 2,
});

/** The camera that shows `position` at `point`. */
export function cameraPlacing(
  position: LatLng,
  point: Point,
  wantedZoom: number,
  { width, height }: Size,
): Camera {
  const zoom = clamp(wantedZoom, MIN_ZOOM, MAX_ZOOM);
  const opposite = { x: width - point.x, y: height - point.y };
  return {
    center: positionAt(opposite, { center: position, zoom, width, height }),
    zoom,
  };
}

export const zoomedAbout = (point: Point, steps: number, viewport: Viewport) =>
  cameraPlacing(
    positionAt(point, viewport),
    point,
    viewport.zoom + steps,
    viewport,
  );

export const pannedBy = ({ x, y }: Point, viewport: Viewport): Camera => ({
  center: positionAt(
    { x: viewport.width / 2 - x, y: viewport.height / 2 - y },
    viewport,
  ),
  zoom: viewport.zoom,
});

/** How to slide and scale a drawing made for `drawn`, about its middle, so that it fits `wanted`. */
export function shiftBetween(drawn: Camera, wanted: Viewport) {
  const { x, y } = projector(wanted)(drawn.center);
  return {
    x: x - wanted.width / 2,
    y: y - wanted.height / 2,
    scale: 2 ** (wanted.zoom - drawn.zoom),
  };
}

const cornersOf = ({ north, west, south, east }: Bounds): [LatLng, LatLng] => [
  { lat: north, lng: west },
  { lat: south, lng: east },
];

const knownCorners = new WeakMap<Aor, [LatLng, LatLng]>();

/** The north-west and south-east corners of an AOR's box. Every frame of a pan asks for every post's. */
export function aorCorners(aor: Aor) {
  const corners = knownCorners.get(aor) ?? cornersOf(boundsOf(aor));
  knownCorners.set(aor, corners);
  return corners;
}

export function cameraFitting(
  positions: readonly LatLng[],
  size: Size,
  insets: Insets,
): Camera {
  if (positions.length === 0) {
    return METRO_MANILA;
  }
  const [northWest, southEast] = cornersOf(boundsAround(positions));
  const from = toWorld(northWest);
  const to = toWorld(southEast);
  const room = (length: number, margin: number) =>
    Math.max(length - 2 * margin, length / 2, margin);
  const scale = Math.min(
    room(size.width - insets.left - insets.right, FIT_MARGIN.x) /
      (to.x - from.x),
    room(size.height - insets.top - insets.bottom, FIT_MARGIN.y) /
      (to.y - from.y),
  );
  return cameraPlacing(
    fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    clearMiddle(size, insets),
    Number.isFinite(scale)
      ? Math.min(Math.log2(scale / TILE_SIZE), CLOSEST_FIT_ZOOM)
      : LONE_POINT_ZOOM,
    size,
  );
}
