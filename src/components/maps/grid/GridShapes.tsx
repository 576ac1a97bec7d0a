import type { Fix, Verdict } from '@guard/core/geofence/aor';
import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../themes/theme';
import type { PlacedArea } from '../scene/areaLayout';
import {
  metresPerPixel,
  OVERSCAN,
  projector,
  type Point,
  type Viewport,
} from '../scene/camera';
import {
  areaColors,
  OWN_DOT,
  useMapGround,
  verdictColor,
} from '../scene/mapColors';
import type { AreaTone, MapPing } from '../scene/mapContent';
import { trailDots, trailLegs } from '../scene/trailLayout';
import { gridScale } from './gridScale';

const MINOR_LINES = 5;
const SMALLEST_RADIUS = 3;

const line = (points: Point[]) =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

const ring = ({ x, y }: Point, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

const triangle = ({ x, y }: Point) => `M${x} ${y - 5}l5 9h-10Z`;

export const GridLines = memo(function ({ viewport }: { viewport: Viewport }) {
  const { minorLine, majorLine } = useMapGround();
  const origin = projector(viewport)({ lat: 0, lng: 0 });
  const right = viewport.width + OVERSCAN;
  const bottom = viewport.height + OVERSCAN;

  function linesEvery(step: number) {
    let path = '';
    const first = (from: number) => ((from + OVERSCAN) % step) - OVERSCAN;
    for (let x = first(origin.x); x < right; x += step) {
      path += `M${Math.round(x) + 0.5} ${-OVERSCAN}V${bottom}`;
    }
    for (let y = first(origin.y); y < bottom; y += step) {
      path += `M${-OVERSCAN} ${Math.round(y) + 0.5}H${right}`;
    }
    return path;
  }

  const { pixels } = gridScale(viewport);
  return (
    <>
      <Path d={linesEvery(pixels / MINOR_LINES)} stroke={minorLine} />
      <Path d={linesEvery(pixels)} stroke={majorLine} />
    </>
  );
});

export const GridAreas = memo(function (props: {
  areas: readonly PlacedArea[];
  viewport: Viewport;
}) {
  const project = projector(props.viewport);
  return props.areas.map(({ area: { id, aor, tone }, middle, width }) => (
    <Outline
      key={id}
      tone={tone}
      path={
        aor.shape === 'circle'
          ? ring(middle, Math.max(width / 2, SMALLEST_RADIUS))
          : `${line(aor.polygon.map(project))}Z`
      }
    />
  ));
});

const Outline = memo(function (props: { path: string; tone?: AreaTone }) {
  const { colors } = useTheme();
  return (
    <Path
      d={props.path}
      strokeWidth={2}
      strokeLinejoin="round"
      {...areaColors(colors, props.tone)}
    />
  );
});

export const GridTrail = memo(function (props: {
  trail: readonly MapPing[];
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const project = projector(props.viewport);
  return (
    <>
      {trailLegs(props.trail).map(({ verdict, points }, index) => (
        <Path
          key={index}
          d={line(points.map(project))}
          fill="none"
          stroke={verdictColor(colors, verdict)}
          strokeWidth={2}
          strokeOpacity={verdict === 'inside' ? 0.45 : 1}
          strokeLinejoin="round"
          strokeDasharray={verdict === 'outside' ? '6 5' : undefined}
        />
      ))}
      <GridPings pings={props.trail} viewport={props.viewport} />
    </>
  );
});

export const GridPings = memo(function (props: {
  pings: readonly MapPing[];
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const dots = trailDots(props.pings, props.viewport);
  const marks = (verdict: Verdict, draw: (point: Point) => string) =>
    dots
      .filter(dot => dot.ping.verdict === verdict)
      .map(draw)
      .join('');

  return (
    <>
      <Path
        d={marks('unknown', dot => ring(dot, 3.5))}
        fill="none"
        stroke={verdictColor(colors, 'unknown')}
        strokeWidth={1.5}
      />
      <Path
        d={marks('inside', dot => ring(dot, 3))}
        fill={verdictColor(colors, 'inside')}
      />
      <Path
        d={marks('outside', triangle)}
        fill={verdictColor(colors, 'outside')}
      />
    </>
  );
});

export function AccuracyRing({
  fix,
  viewport,
}: {
  fix: Fix;
  viewport: Viewport;
}) {
  const { x, y } = projector(viewport)(fix);
  return (
    <Circle
      cx={x}
      cy={y}
      r={Math.max(fix.accuracyM, 0) / metresPerPixel(fix.lat, viewport.zoom)}
      fill={OWN_DOT.ring}
      stroke={OWN_DOT.fill}
    />
  );
}
