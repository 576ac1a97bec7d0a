import type { Aor } from '@guard/core/geofence/aor';
import { widthM } from '@guard/core/geofence/extent';
import { POLYGON_MIN_VERTICES } from '@guard/core/geofence/polygon';
import { aorSchema } from '@guard/core/schemas/aor';

/** GPS drift carries a guard who stands still out of anything narrower. */
export const ADVISED_WIDTH_M = 50;

/** What to say about a shape while it is drawn, before anyone presses Save. */
export function adviceOn(aor: Aor | undefined): {
  fault?: string;
  narrowM?: number;
} {
  if (
    !aor ||
    (aor.shape === 'polygon' && aor.polygon.length < POLYGON_MIN_VERTICES)
  ) {
    return {};
  }
  const { data, error } = aorSchema.safeParse(aor);
  if (!data) {
    // The radius shows its own error, and is wrong for a moment whenever it is typed.
    return aor.shape === 'polygon' ? { fault: error.issues[0]?.message } : {};
  }
  const width = Math.round(widthM(data));
  return width < ADVISED_WIDTH_M ? { narrowM: width } : {};
}
