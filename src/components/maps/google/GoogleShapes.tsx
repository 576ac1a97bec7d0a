import { memo } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { useTheme } from '../../../themes/theme';
import { areasInView, placeLabels } from '../areaLayout';
import { metresPerPixel, positionAt, type Viewport } from '../camera';
import type { Pin } from '../clusters';
import { areaColors, verdictColor } from '../mapColors';
import type { MapArea, TrailPoint } from '../mapContent';
import { MapLabel } from '../MapLabel';
import { trailDots, trailLegs } from '../trailLayout';
import { toCoordinate } from './coordinates';
import { StillMarker } from './StillMarker';

const DASHES = [8, 6];
const DOT_RADIUS = 3;

export const GoogleAreas = memo(function (props: {
  areas: readonly MapArea[];
  pins: readonly Pin[];
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const placed = areasInView(props.areas, props.viewport);
  return (
    <>
      {placed.map(({ area: { id, aor, tone } }) => {
        const { stroke, fill } = areaColors(colors, tone);
        const paint = { strokeColor: stroke, fillColor: fill, strokeWidth: 2 };
        return aor.shape === 'circle' ? (
          <Circle
            key={id}
            center={toCoordinate(aor.center)}
            radius={aor.radiusM}
            {...paint}
          />
        ) : (
          <Polygon
            key={id}
            coordinates={aor.polygon.map(toCoordinate)}
            {...paint}
          />
        );
      })}
      {placeLabels(placed, props.pins, props.viewport).map(label => (
        <StillMarker
          key={label.id}
          position={positionAt(label, props.viewport)}
          look={`${label.text} ${label.alert}`}
          tappable={false}
        >
          <MapLabel text={label.text} alert={label.alert} />
        </StillMarker>
      ))}
    </>
  );
});

export const GoogleTrail = memo(function (props: {
  trail: readonly TrailPoint[];
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const { center, zoom } = props.viewport;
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
      {trailDots(props.trail, props.viewport).map(({ ping }, index) => (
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
