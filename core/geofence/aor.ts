export interface LatLng {
  lat: number;
  lng: number;
}

/** A post's Area of Responsibility. */
export type Aor =
  | { shape: 'circle'; center: LatLng; radiusM: number }
  | { shape: 'polygon'; polygon: LatLng[] };

export interface Fix extends LatLng {
  accuracyM: number;
  mocked?: boolean;
}

export type Verdict = 'inside' | 'outside' | 'unknown';
