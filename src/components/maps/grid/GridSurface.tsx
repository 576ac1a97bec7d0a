import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { areasInView, placeLabels } from '../areaLayout';
import { projector } from '../camera';
import { useMapGround } from '../mapColors';
import { DOT_TARGET, MapDot } from '../MapDot';
import type { SurfaceProps } from '../surface';
import { GridHandle } from './GridHandle';
import { GridLabel, GridPin } from './GridPin';
import { AccuracyRing, GridAreas, GridLines, GridTrail } from './GridShapes';
import { centredOn } from './placement';
import { ScaleBar } from './ScaleBar';
import { useGridGestures } from './useGridGestures';

/** The map with no tiles: the same shapes and pins on squared paper. */
export function GridSurface(props: SurfaceProps) {
  const { viewport, areas, trail, ownFix, pins, handles } = props;
  const { t } = useTranslation('maps');
  const { ground } = useMapGround();
  const { frame, pan, panAndPinch, tap, pressPin } = useGridGestures(props);
  const project = projector(viewport);

  const placed = useMemo(
    () => areasInView(areas ?? [], viewport),
    [areas, viewport],
  );

  return (
    <GestureDetector gesture={panAndPinch}>
      <View
        ref={frame}
        testID="map-grid"
        style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
      >
        <GestureDetector gesture={tap}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Svg width={viewport.width} height={viewport.height} aria-hidden>
              <GridLines viewport={viewport} />
              <GridAreas areas={placed} viewport={viewport} />
              {trail && <GridTrail trail={trail} viewport={viewport} />}
              {ownFix && <AccuracyRing fix={ownFix} viewport={viewport} />}
            </Svg>
            {placeLabels(placed, pins, viewport).map(({ id, ...label }) => (
              <GridLabel key={id} {...label} />
            ))}
            {ownFix && (
              <View
                accessible
                role="img"
                aria-label={t('ownPosition')}
                style={centredOn(project(ownFix), DOT_TARGET)}
              >
                <MapDot kind="own" />
              </View>
            )}
          </View>
        </GestureDetector>
        {pins.map(({ position, members: _, ...pin }) => {
          const { x, y } = project(position);
          return (
            <GridPin
              key={pin.id}
              {...pin}
              x={Math.round(x)}
              y={Math.round(y)}
              onPress={pressPin}
            />
          );
        })}
        {handles?.map(handle => (
          <GridHandle
            key={handle.id}
            handle={handle}
            mapPan={pan}
            viewport={viewport}
            onMove={props.onHandleMove}
          />
        ))}
        <ScaleBar viewport={viewport} insets={props.insets} />
      </View>
    </GestureDetector>
  );
}
