import type { Aor, LatLng } from '@guard/core/geofence/aor';
import { distanceM, offsetBy } from '@guard/core/geofence/distance';
import { POLYGON_MIN_VERTICES } from '@guard/core/geofence/polygon';
import { RADIUS_MAX_M, RADIUS_MIN_M } from '@guard/core/schemas/aor';
import { typedWholeNumber } from '@guard/core/schemas/typedWholeNumber';

/** An AOR as it is being drawn. Both shapes are kept, so switching loses neither. */
export interface AorDraft {
  shape: Aor['shape'];
  center: LatLng | null;
  radiusM: string;
  polygon: LatLng[];
}

export interface DraftHandle {
  /** "center", "radius", or a corner's place in the list. */
  id: string;
  position: LatLng;
}

const USUAL_RADIUS_M = 100;
const typedMetres = typedWholeNumber(0, 100 * RADIUS_MAX_M, '');

export const draftOf = (aor?: Aor): AorDraft => ({
  shape: aor?.shape ?? 'circle',
  center: aor?.shape === 'circle' ? aor.center : null,
  radiusM: String(aor?.shape === 'circle' ? aor.radiusM : USUAL_RADIUS_M),
  polygon: aor?.shape === 'polygon' ? aor.polygon : [],
});

export const radiusOf = ({ radiusM }: AorDraft) =>
  typedMetres.safeParse(radiusM.replace(/m\s*$/i, '')).data;

/** What there is to draw so far, valid or not. */
export function drawnAor(draft: AorDraft): Aor | undefined {
  const { shape, center, polygon } = draft;
  if (shape === 'polygon') {
    return polygon.length > 0 ? { shape, polygon } : undefined;
  }
  return center ? { shape, center, radiusM: radiusOf(draft) ?? 0 } : undefined;
}

export function handlesOf(aor: Aor | undefined): DraftHandle[] {
  if (aor?.shape === 'circle') {
    return [
      { id: 'center', position: aor.center },
      { id: 'radius', position: offsetBy(aor.center, aor.radiusM, 0) },
    ];
  }
  return (
    aor?.polygon.map((position, index) => ({ id: String(index), position })) ??
    []
  );
}

/** Seven decimals is a centimetre, far finer than a finger. */
const rounded = ({ lat, lng }: LatLng): LatLng => ({
  lat: Number(lat.toFixed(7)),
  lng: Number(lng.toFixed(7)),
});

export const withPoint = (draft: AorDraft, position: LatLng): AorDraft =>
  draft.shape === 'circle'
    ? { ...draft, center: rounded(position) }
    : { ...draft, polygon: [...draft.polygon, rounded(position)] };

/** A whole outline replaces the shape. Fewer positions count as taps. */
export function withPasted(draft: AorDraft, positions: LatLng[]): AorDraft {
  if (positions.length >= POLYGON_MIN_VERTICES) {
    return { ...draft, shape: 'polygon', polygon: positions };
  }
  const shape = positions.length > 1 ? 'polygon' : draft.shape;
  return positions.reduce(withPoint, { ...draft, shape });
}

export function withHandleAt(
  draft: AorDraft,
  id: string,
  position: LatLng,
): AorDraft {
  if (id === 'radius' && draft.center) {
    const reach = Math.round(distanceM(draft.center, position));
    return {
      ...draft,
      radiusM: String(Math.min(Math.max(reach, RADIUS_MIN_M), RADIUS_MAX_M)),
    };
  }
  return id === 'center'
    ? withPoint(draft, position)
    : {
        ...draft,
        polygon: draft.polygon.map((corner, index) =>
          String(index) === id ? rounded(position) : corner,
        ),
      };
}
