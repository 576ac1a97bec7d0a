import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../../../themes/theme';
import {
  cameraPlacing,
  clearMiddle,
  MAX_ZOOM,
  MIN_ZOOM,
  positionAt,
} from '../scene/camera';
import type { SurfaceProps } from '../scene/surface';
import { toCoordinate, toPosition } from './coordinates';
import { GoogleContent } from './GoogleContent';
import { nightStyle } from './nightStyle';

const GLIDE = { duration: 300 };

interface Props extends SurfaceProps {
  /** The grid lies over this map. */
  covered: boolean;
}

export function GoogleSurface({ covered, ...props }: Props) {
  const { viewport, insets, satellite, onPress, onCameraChange } = props;
  const theme = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const followsGesture = useRef(false);

  // Padding keeps Google's logo in sight, and moves what it calls the centre.
  const camera = useMemo(
    () => ({
      center: toCoordinate(positionAt(clearMiddle(viewport, insets), viewport)),
      zoom: viewport.zoom,
      heading: 0,
      pitch: 0,
    }),
    [viewport, insets],
  );
  const [initialCamera] = useState(camera);

  useEffect(() => {
    if (ready && !followsGesture.current) {
      map.current?.animateCamera(camera, GLIDE);
    }
    followsGesture.current = false;
  }, [camera, ready]);

  async function reportGesture() {
    const shown = await map.current?.getCamera();
    if (shown) {
      followsGesture.current = true;
      onCameraChange(
        cameraPlacing(
          toPosition(shown.center),
          clearMiddle(viewport, insets),
          shown.zoom ?? viewport.zoom,
          viewport,
        ),
      );
    }
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      aria-hidden={covered}
      initialCamera={initialCamera}
      // Android crashes on padding that arrives before the map is ready.
      mapPadding={ready ? insets : undefined}
      mapType={satellite ? 'hybrid' : 'standard'}
      customMapStyle={theme.name === 'dark' && !satellite ? nightStyle : []}
      userInterfaceStyle={theme.name}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={() => props.onTiles(true)}
      onRegionChangeComplete={(_region, { isGesture }) => {
        if (isGesture) {
          void reportGesture();
        }
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toPosition(nativeEvent.coordinate));
        }
      }}
      // A tap on a named building is a tap on the ground too.
      onPoiClick={({ nativeEvent }) =>
        onPress?.(toPosition(nativeEvent.coordinate))
      }
    >
      {!covered && <GoogleContent {...props} />}
    </MapView>
  );
}
