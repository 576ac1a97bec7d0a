import type { Camera, Insets, Viewport } from './camera';
import type { Pin } from './clusters';
import type { MapContent } from './mapContent';

/** A pin as plain values, so that a memoised one is not redrawn by a ping elsewhere. */
export interface PinProps extends Omit<Pin, 'position' | 'members'> {
  onPress?: (id: string) => void;
}

/** What Google's map and the grid are both given. */
export interface SurfaceProps extends Omit<
  MapContent,
  'markers' | 'onMarkerPress'
> {
  viewport: Viewport;
  insets: Insets;
  satellite: boolean;
  /** Google's map is showing, as last reported through `onTiles`. */
  hasTiles: boolean;
  onTiles: (areShowing: boolean) => void;
  /** Only those in view. */
  pins: readonly Pin[];
  onPinPress?: (id: string) => void;
  /** The user panned or zoomed. */
  onCameraChange: (camera: Camera) => void;
}
