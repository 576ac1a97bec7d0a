import type { Aor } from '@guard/core/geofence/aor';
import { spanM, widthM } from '@guard/core/geofence/extent';
import { POLYGON_MIN_VERTICES } from '@guard/core/geofence/polygon';
import { aorSchema, RADIUS_MAX_M } from '@guard/core/schemas/aor';
import { i18n } from '../../i18n/i18n';
import { distanceText } from '../maps/scene/distanceText';

/** GPS drift carries a guard who stands still out of anything narrower. */
const ADVISED_WIDTH_M = 50;
const WIDEST_CIRCLE_M = 2 * RADIUS_MAX_M;

interface Advice {
  /** The shape, once it could be saved. */
  valid?: Aor;
  fault?: string;
  tooNarrow?: string;
  tooWide?: string;
}

/** What to say about a shape while it is drawn, before anyone presses Save. */
export function adviceOn(aor: Aor | undefined): Advice {
  if (
    !aor ||
    (aor.shape === 'polygon' && aor.polygon.length < POLYGON_MIN_VERTICES)
  ) {
    return {};
  }
  const { data: valid, error } = aorSchema.safeParse(aor);
  if (!valid) {
    // The radius shows its own error, and is wrong for a moment whenever it is typed.
    return aor.shape === 'polygon' ? { fault: error.issues[0]?.message } : {};
  }
  const advice: Advice = { valid };
  const width = Math.round(widthM(valid));
  if (width < ADVISED_WIDTH_M) {
    advice.tooNarrow = i18n.t('posts:narrow', {
      width,
      advised: ADVISED_WIDTH_M,
    });
  }
  const span = spanM(valid);
  if (span > WIDEST_CIRCLE_M) {
    advice.tooWide = i18n.t('posts:wide.message', {
      span: distanceText(span),
      widest: distanceText(WIDEST_CIRCLE_M),
    });
  }
  return advice;
}
