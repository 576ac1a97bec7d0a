import type { Camera, Insets, Viewport } from './camera';
import type { Pin } from './clusters';
import type { MapContent } from './mapContent';

/** What Google's map and the grid are both given. */
export interface SurfaceProps extends Omit<
  MapContent,
  'markers' | 'onMarkerPress'
> {
  viewport: Viewport;
  insets: Insets;
  /** Only those in view. */
  pins: readonly Pin[];
  onPinPress?: (id: string) => void;
  /** The user panned or zoomed. */
  onCameraChange: (camera: Camera) => void;
}
