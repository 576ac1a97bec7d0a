import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { shiftBetween } from '../scene/camera';
import { useMapGround } from '../scene/mapColors';
import type { SurfaceProps } from '../scene/surface';
import { GridScene } from './GridScene';
import { ScaleBar } from './ScaleBar';
import { useGridGestures } from './useGridGestures';

interface Props extends SurfaceProps {
  /** Tiles to lay in place of the squares. */
  backdrop?: ComponentType<SurfaceProps>;
}

/** The map that needs no tiles: the same shapes and pins on squared paper. */
export function GridSurface({ backdrop: Backdrop, ...props }: Props) {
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
        <GestureDetector gesture={tap}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {Backdrop && <Backdrop {...props} viewport={shown} />}
        <View style={[StyleSheet.absoluteFill, styles.scene, { transform }]}>
          <GridScene {...props} onPinPress={pressPin} pan={pan} />
        </View>
        <ScaleBar {...props} viewport={shown} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ scene: { pointerEvents: 'box-none' } });
