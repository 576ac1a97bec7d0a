import type { LatLng } from '@guard/core/geofence/aor';
import { startTransition, useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createObservable } from '../../services/observable';
import { ThemeContext, themes, useTheme } from '../../themes/theme';
import { MapControls } from './MapControls';
import { MapSurface } from './MapSurface';
import {
  aorCorners,
  cameraFitting,
  clearMiddle,
  zoomedAbout,
  type Insets,
  type Size,
} from './scene/camera';
import { clusterStep } from './scene/clusters';
import { useMapGround } from './scene/mapColors';
import type { MapContent } from './scene/mapContent';
import { useMapCamera } from './useMapCamera';
import { usePins } from './usePins';

interface Props extends MapContent {
  /** The map's name, for a screen reader. */
  label: string;
  /** Must give the map a height or flex. */
  style?: StyleProp<ViewStyle>;
  /** What other views cover. The fit, the controls and the scale keep clear. */
  insets?: Partial<Insets>;
  controls?: 'all' | 'recentre' | 'none';
  /** Shown in place of the whole content, until the user moves the map. */
  fitTo?: readonly LatLng[];
  /** A change fits the view again, wherever the user has moved it. */
  fitKey?: string;
  /** Merges markers that would overlap. Pressing a cluster zooms in on it. */
  clustered?: boolean;
  /** A pressed cluster that no zoom can separate. */
  onStackPress?: (markerIds: string[]) => void;
}

const contentPositions = (content: MapContent): LatLng[] => [
  ...(content.areas ?? []).flatMap(area => aorCorners(area.aor)),
  ...(content.markers ?? []).map(marker => marker.position),
  ...(content.handles ?? []).map(handle => handle.position),
  // An unknown fix can be kilometres from the truth.
  ...(content.trail ?? []).filter(point => point.verdict !== 'unknown'),
  ...(content.ownFix ? [content.ownFix] : []),
];

/** Chosen on one map, it holds for all. */
const prefersSatellite = createObservable(false);

/** The app's one map: Google's where it can load, otherwise a blank grid. */
export function AorMap({ label, style, ...props }: Props) {
  const { ground } = useMapGround();
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, { backgroundColor: ground }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab is laid out at zero.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && <MeasuredMap size={size} {...props} />}
    </View>
  );
}

function MeasuredMap({
  size,
  insets: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  controls = 'all',
  fitTo,
  fitKey,
  clustered = false,
  onStackPress,
  ...content
}: Omit<Props, 'label' | 'style'> & { size: Size }) {
  const { markers, onMarkerPress, ...drawn } = content;
  const insets = useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left],
  );
  const { viewport, moveTo, moveBy, recentre } = useMapCamera(
    fitTo ?? contentPositions(content),
    fitKey,
    size,
    insets,
  );
  const pins = usePins(markers, clustered, viewport);
  const theme = useTheme();
  const satellite = useObservable(prefersSatellite);
  const [hasTiles, setHasTiles] = useState(false);

  const zoomBy = useStableCallback((steps: number) =>
    startTransition(() =>
      moveBy(from => zoomedAbout(clearMiddle(size, insets), steps, from)),
    ),
  );

  const pressPin = useStableCallback((id: string) => {
    const members = pins.find(pin => pin.id === id)?.members ?? [];
    if (members.length < 2) {
      onMarkerPress?.(id);
      return;
    }
    const closer = cameraFitting(
      members.map(member => member.position),
      size,
      insets,
    );
    if (clusterStep(closer.zoom) > clusterStep(viewport.zoom)) {
      startTransition(() => moveTo(closer));
    } else {
      onStackPress?.(members.map(member => member.id));
    }
  });

  // A view that refitted itself during drawing would move under the finger.
  const holdView = () => drawn.handles && moveTo(viewport);

  return (
    <>
      {/* The light theme's dark outlines are lost on a photograph. */}
      <ThemeContext value={hasTiles && satellite ? themes.dark : theme}>
        <MapSurface
          {...drawn}
          onPress={position => {
            holdView();
            drawn.onPress?.(position);
          }}
          onHandleMove={(...move) => {
            holdView();
            drawn.onHandleMove?.(...move);
          }}
          viewport={viewport}
          insets={insets}
          pins={pins}
          onPinPress={onMarkerPress && pressPin}
          onCameraChange={moveTo}
          satellite={satellite}
          hasTiles={hasTiles}
          onTiles={setHasTiles}
        />
      </ThemeContext>
      {controls !== 'none' && (
        <MapControls
          insets={insets}
          onRecentre={recentre}
          satellite={satellite}
          onSatellite={hasTiles ? prefersSatellite.set : undefined}
          onZoom={controls === 'all' ? zoomBy : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
