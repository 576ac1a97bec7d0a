import type { LiveState } from '@guard/core/schemas/live';
import type { Aor, Fix, LatLng, Verdict } from '@guard/core/geofence/aor';

export type AreaTone = 'normal' | 'alert' | 'muted';

export interface MapArea {
  id: string;
  aor: Aor;
  label?: string;
  /** `alert` for an empty post or a refused shape, `muted` for context. */
  tone?: AreaTone;
}

export interface MapMarker {
  id: string;
  position: LatLng;
  state: LiveState;
  /** What a screen reader says: who, and in what state. */
  label: string;
  /** Drawn beneath the marker. */
  caption?: string;
  /** A selected marker is ringed, and never joins a cluster. */
  selected?: boolean;
}

export interface MapPing extends LatLng {
  verdict: Verdict;
}

export interface MapHandle {
  id: string;
  position: LatLng;
  label: string;
}

/** What a map draws and reports, whichever surface draws it. */
export interface MapContent {
  areas?: readonly MapArea[];
  markers?: readonly MapMarker[];
  /** This phone's position, with its accuracy ring. */
  ownFix?: Fix | null;
  /** In time order. */
  trail?: readonly MapPing[];
  /** In no order, so not joined up. */
  pings?: readonly MapPing[];
  handles?: readonly MapHandle[];
  onPress?: (position: LatLng) => void;
  onMarkerPress?: (id: string) => void;
  /** Called throughout a drag; `done` marks its last call. */
  onHandleMove?: (id: string, position: LatLng, done: boolean) => void;
}
