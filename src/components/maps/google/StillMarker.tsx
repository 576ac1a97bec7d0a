import type { LatLng } from '@guard/core/geofence/aor';
import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { useTheme } from '../../../themes/theme';
import { toCoordinate } from './coordinates';

const PAINT_MS = 400;
const MIDDLE = { x: 0.5, y: 0.5 };

interface Props extends Omit<MapMarkerProps, 'coordinate'> {
  position: LatLng;
  /** Changes whenever the children would look different. */
  look: string;
}

/** Android repaints a tracked marker every 40 ms, so this one is tracked only while its look is new. */
export function StillMarker({ position, look, ...props }: Props) {
  const themedLook = `${useTheme().name} ${look}`;
  const [painted, setPainted] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setPainted(themedLook), PAINT_MS);
    return () => clearTimeout(timer);
  }, [themedLook]);

  return (
    <Marker
      anchor={MIDDLE}
      coordinate={toCoordinate(position)}
      tracksViewChanges={painted !== themedLook}
      {...props}
    />
  );
}
