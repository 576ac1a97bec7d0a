import type { LatLng } from '@guard/core/geofence/aor';
import { memo, useMemo } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { useTheme } from '../../../themes/theme';
import { areasInView, placeLabels } from '../scene/areaLayout';
import { metresPerPixel, positionAt, type Viewport } from '../scene/camera';
import type { Pin } from '../scene/clusters';
import { areaColors, verdictColor } from '../scene/mapColors';
import type { MapArea, MapPing } from '../scene/mapContent';
import { MapLabel } from '../scene/MapLabel';
import { trailDots, trailLegs } from '../scene/trailLayout';
import { toCoordinate } from './coordinates';
import { StillMarker } from './StillMarker';

const DASHES = [8, 6];
const DOT_RADIUS = 3;

export const GoogleAreas = memo(function (props: {
  areas: readonly MapArea[];
  pins: readonly Pin[];
  viewport: Viewport;
}) {
  const { areas, pins, viewport } = props;
  const placed = useMemo(() => areasInView(areas, viewport), [areas, viewport]);
  return (
    <>
      {placed.map(({ area: { id, aor, tone } }) => (
        <Outline key={id} aor={aor} tone={tone} />
      ))}
      {placeLabels(placed, pins, viewport).map(
        ({ id, text, alert, ...point }) => (
          <AreaLabel
            key={id}
            text={text}
            alert={alert}
            {...positionAt(point, viewport)}
          />
        ),
      )}
    </>
  );
});

const Outline = memo(function ({ aor, tone }: Pick<MapArea, 'aor' | 'tone'>) {
  const { stroke, fill } = areaColors(useTheme().colors, tone);
  const paint = { strokeColor: stroke, fillColor: fill, strokeWidth: 2 };
  return aor.shape === 'circle' ? (
    <Circle center={toCoordinate(aor.center)} radius={aor.radiusM} {...paint} />
  ) : (
    <Polygon coordinates={aor.polygon.map(toCoordinate)} {...paint} />
  );
});

const AreaLabel = memo(function ({
  text,
  alert,
  ...position
}: LatLng & { text: string; alert: boolean }) {
  return (
    <StillMarker position={position} look={`${text} ${alert}`} tappable={false}>
      <MapLabel text={text} alert={alert} />
    </StillMarker>
  );
});

export const GoogleTrail = memo(function (props: {
  trail: readonly MapPing[];
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  return (
    <>
      {trailLegs(props.trail).map(({ verdict, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(toCoordinate)}
          strokeColor={verdictColor(colors, verdict)}
          strokeWidth={2}
          lineDashPattern={verdict === 'outside' ? DASHES : undefined}
        />
      ))}
      <GooglePings pings={props.trail} viewport={props.viewport} />
    </>
  );
});

export const GooglePings = memo(function (props: {
  pings: readonly MapPing[];
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const { center, zoom } = props.viewport;
  return (
    <>
      {trailDots(props.pings, props.viewport).map(({ ping }, index) => (
        <Circle
          key={index}
          center={toCoordinate(ping)}
          radius={DOT_RADIUS * metresPerPixel(center.lat, zoom)}
          strokeColor={verdictColor(colors, ping.verdict)}
          fillColor={
            ping.verdict === 'unknown'
              ? 'transparent'
              : verdictColor(colors, ping.verdict)
          }
        />
      ))}
    </>
  );
});
