import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { areasInView, placeLabels } from '../scene/areaLayout';
import { OVERSCAN, projector } from '../scene/camera';
import { DOT_TARGET, MapDot } from '../scene/MapDot';
import type { SurfaceProps } from '../scene/surface';
import { GridHandle } from './GridHandle';
import { GridLabel, GridPin } from './GridPin';
import {
  AccuracyRing,
  GridAreas,
  GridLines,
  GridPings,
  GridTrail,
} from './GridShapes';
import { centredOn } from './placement';
import { scaleBarBox } from './ScaleBar';

interface Props extends SurfaceProps {
  pan: PanGesture;
}

export const GridScene = memo(function (props: Props) {
  const { viewport, areas, trail, pings, ownFix, pins, handles } = props;
  const { t } = useTranslation('maps');
  const project = projector(viewport);
  const placed = useMemo(
    () => areasInView(areas ?? [], viewport),
    [areas, viewport],
  );
  const width = viewport.width + 2 * OVERSCAN;
  const height = viewport.height + 2 * OVERSCAN;

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
        <View aria-hidden style={styles.overscan}>
          <Svg
            width={width}
            height={height}
            viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}
          >
            {!props.hasTiles && <GridLines viewport={viewport} />}
            {pings && <GridPings pings={pings} viewport={viewport} />}
            <GridAreas areas={placed} viewport={viewport} />
            {trail && <GridTrail trail={trail} viewport={viewport} />}
            {ownFix && <AccuracyRing fix={ownFix} viewport={viewport} />}
          </Svg>
        </View>
        {placeLabels(placed, pins, viewport, [scaleBarBox(props)]).map(
          ({ id, ...label }) => (
            <GridLabel key={id} {...label} />
          ),
        )}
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
      {pins.map(({ position, members: _, ...pin }) => {
        const { x, y } = project(position);
        return (
          <GridPin
            key={pin.id}
            {...pin}
            x={Math.round(x)}
            y={Math.round(y)}
            onPress={props.onPinPress}
          />
        );
      })}
      {handles?.map(handle => (
        <GridHandle
          key={handle.id}
          handle={handle}
          viewport={viewport}
          mapPan={props.pan}
          onMove={props.onHandleMove}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  overscan: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
