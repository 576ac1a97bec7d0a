import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { shiftBetween } from '../scene/camera';
import { useMapGround } from '../scene/mapColors';
import type { SurfaceProps } from '../scene/surface';
import { GridScene } from './GridScene';
import { ScaleBar } from './ScaleBar';
import { useGridGestures } from './useGridGestures';

/** The map with no tiles: the same shapes and pins on squared paper. */
export function GridSurface(props: SurfaceProps) {
  const { ground } = useMapGround();
  const { frame, shown, pan, panAndPinch, tap, pressPin } =
    useGridGestures(props);
  const { x, y, scale } = shiftBetween(props.viewport, shown);
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <GestureDetector gesture={panAndPinch}>
      <View
        ref={frame}
        testID="map-grid"
        style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
      >
        <View style={[StyleSheet.absoluteFill, { transform }]}>
          <GridScene {...props} onPinPress={pressPin} pan={pan} tap={tap} />
        </View>
        <ScaleBar viewport={shown} insets={props.insets} />
      </View>
    </GestureDetector>
  );
}
