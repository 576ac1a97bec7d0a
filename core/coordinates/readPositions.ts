import type { LatLng } from '../geofence/aor';
import { readAngles, type Angle } from './angles';
import { coordinatesInLink, LINK } from './mapLinks';
import { dropBareHeights, shapesIn } from './shapeFormats';

export const PASTE_MAX_LENGTH = 20_000;

export type PasteFault =
  | 'unreadable'
  | 'link_without_coordinates'
  | 'out_of_range'
  | 'several_shapes'
  | 'too_long';

type PasteResult = { positions: LatLng[] } | { fault: PasteFault };

/** "Lat/Long:" or a sheet's column names; the group holds a leading longitude. */
const HEADING = /^\s*(?:lat\w*|(l(?:ng|on)\w*))[\s,;/]+l[a-z]+/i;

function toPosition(first: Angle, second: Angle, lngFirst: boolean) {
  const swapped =
    first.axis || second.axis
      ? first.axis === 'lng' || second.axis === 'lat'
      : lngFirst;
  const [lat, lng] = swapped ? [second, first] : [first, second];
  return { lat: lat.degrees, lng: lng.degrees };
}

function readPairs(text: string, usuallyLngFirst = false): PasteResult {
  const heading = HEADING.exec(text);
  const angles = readAngles(dropBareHeights(text.replace(HEADING, ''))) ?? [];
  // No latitude passes 90, so Philippine coordinates show their own order.
  const lngAt = angles
    .slice(0, 2)
    .findIndex(({ degrees }) => Math.abs(degrees) > 90);
  const shownOrder = lngAt < 0 ? usuallyLngFirst : lngAt === 0;
  const order = heading ? Boolean(heading[1]) : shownOrder;
  const positions: LatLng[] = [];
  do {
    const [first, second] = angles.splice(0, 2);
    if (
      !first ||
      !second ||
      (first.whole && second.whole) ||
      (first.axis && first.axis === second.axis)
    ) {
      return { fault: 'unreadable' };
    }
    positions.push(toPosition(first, second, order));
  } while (angles.length > 0);

  return positions.every(
    ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
  )
    ? { positions }
    : { fault: 'out_of_range' };
}

/** One position or a list of them, from whatever a map app or a survey sheet put on the clipboard. */
export function readPositions(pasted: string): PasteResult {
  if (pasted.length > PASTE_MAX_LENGTH) {
    return { fault: 'too_long' };
  }
  const [shape, otherShape] = shapesIn(pasted);
  if (shape) {
    return otherShape ? { fault: 'several_shapes' } : readPairs(shape, true);
  }
  const linked = pasted.match(LINK)?.map(coordinatesInLink);
  if (!linked) {
    return readPairs(pasted);
  }
  if (linked.every(Boolean)) {
    return readPairs(linked.join('\n'));
  }
  // A shared pin often comes as its coordinates followed by a short link.
  const beside = readPairs(pasted.replace(LINK, ''));
  return 'fault' in beside ? { fault: 'link_without_coordinates' } : beside;
}
