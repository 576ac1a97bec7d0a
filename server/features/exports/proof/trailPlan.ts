import type { Aor, LatLng, Verdict } from '@guard/core/geofence/aor';
import { offsetBetween } from '@guard/core/geofence/distance';
import { boundsAround, boundsOf, centerOf } from '@guard/core/geofence/extent';
import type { ShiftTrail, TrailPoint } from '@guard/core/schemas/ping';
import type { Block } from '../../../platform/pdf/paginate';
import {
  GREEN,
  INK,
  MUTED,
  PORTRAIT,
  RED,
  RULE,
  type Pen,
  SMALL_PRINT,
} from '../../../platform/pdf/pen';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { counted } from '../wording';
import { sentences, type Times } from './words';

const WIDTH = 330;
const HEIGHT = 160;
const MARGIN = 18;
const KEY_X = PORTRAIT.left + WIDTH + 16;
/** One fix from another town would shrink the AOR to a speck. */
const FRAMED_WITHIN_M = 1500;
const DOT = 2;

type Canvas = PDFKit.PDFDocument;
type Spot = [x: number, y: number];

const DOTS: Record<
  Verdict,
  { name: string; draw(canvas: Canvas, at: Spot): void }
> = {
  inside: {
    name: 'Inside the AOR',
    draw: (canvas, [x, y]) => canvas.circle(x, y, DOT * 0.8).fill(GREEN),
  },
  unknown: {
    name: 'Too weak to tell',
    draw: (canvas, [x, y]) =>
      canvas
        .rect(x - DOT, y - DOT, 2 * DOT, 2 * DOT)
        .lineWidth(0.6)
        .stroke(MUTED),
  },
  outside: {
    name: 'Outside',
    draw: (canvas, [x, y]) =>
      canvas.polygon([x, y - 3], [x + 3, y + 2], [x - 3, y + 2]).fill(RED),
  },
};

const distance = (metres: number) =>
  metres < 1000
    ? `${Math.round(metres)} m`
    : `${Number((metres / 1000).toFixed(1))} km`;

/** Fits the AOR and the nearer fixes into the plan, with north up. */
function projection({ aor, points }: ShiftTrail, top: number) {
  const box = boundsOf(aor);
  const { south, west, north, east } = boundsAround([
    { lat: box.south, lng: box.west },
    { lat: box.north, lng: box.east },
    ...points.filter(
      ({ verdict, outsideM }) =>
        verdict !== 'unknown' && (outsideM ?? Infinity) <= FRAMED_WITHIN_M,
    ),
  ]);
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const half = offsetBetween(middle, { lat: north, lng: east });
  const scale = Math.min(
    (WIDTH / 2 - MARGIN) / Math.abs(half.eastM),
    (HEIGHT / 2 - MARGIN) / half.northM,
  );
  function spotOf(position: LatLng): Spot {
    const { eastM, northM } = offsetBetween(middle, position);
    return [
      PORTRAIT.left + WIDTH / 2 + eastM * scale,
      top + HEIGHT / 2 - northM * scale,
    ];
  }
  const shows = ([x, y]: Spot) =>
    x > PORTRAIT.left &&
    x < PORTRAIT.left + WIDTH &&
    y > top &&
    y < top + HEIGHT;
  return { scale, spotOf, shows };
}
type Projection = ReturnType<typeof projection>;

const cellOf = ([x, y]: Spot) =>
  `${Math.round(x / DOT)} ${Math.round(y / DOT)}`;

function drawAor(canvas: Canvas, aor: Aor, { scale, spotOf }: Projection) {
  if (aor.shape === 'circle') {
    canvas.circle(...spotOf(aor.center), aor.radiusM * scale);
  } else {
    canvas.polygon(...aor.polygon.map(spotOf));
  }
  canvas.lineWidth(1).fillAndStroke('#E9F6EA', GREEN);
}

/** Weak fixes are not joined, because the guard was probably never there. */
function drawPath(
  canvas: Canvas,
  points: TrailPoint[],
  { spotOf }: Projection,
) {
  const [start, ...rest] = points
    .filter(point => point.onTrail && point.verdict !== 'unknown')
    .map(spotOf)
    .filter(
      (spot, index, all) => !index || cellOf(spot) !== cellOf(all[index - 1]!),
    );
  if (start) {
    canvas.moveTo(...start);
    rest.forEach(spot => canvas.lineTo(...spot));
    canvas.lineWidth(0.4).lineJoin('round').stroke(MUTED);
  }
}

function drawScale(pen: Pen, scale: number, bottom: number) {
  const most = 70 / scale;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find(step => step * power <= most) ?? 1);
  const x = PORTRAIT.left + 8;
  pen.rules(x, [bottom - 8], metres * scale, INK, 1.5);
  pen.text(
    `${distance(metres)} · North is up`,
    x + metres * scale + 4,
    bottom - 6,
    SMALL_PRINT,
  );
}

function captionOf(
  { aor, points }: ShiftTrail,
  unseen: number,
  { clock }: Times,
) {
  const center = centerOf(aor);
  const position = `${center.lat.toFixed(6)}, ${center.lng.toFixed(6)}`;
  const [farthest] = points
    .filter(
      point => point.verdict === 'outside' && point.outsideM && !point.mocked,
    )
    .sort((a, b) => b.outsideM! - a.outsideM!);
  const tally = (label: string, count: number) =>
    count > 0 && `${label}: ${counted(count, 'position')}`;
  return sentences(
    aor.shape === 'circle'
      ? `When the shift began, the AOR reached ${distance(aor.radiusM)} from ${position}`
      : `When the shift began, the AOR was this outline around ${position}`,
    `Positions run from ${clock(points[0]!.at)} to ${clock(points.at(-1)!.at)}`,
    farthest &&
      `The farthest was ${distance(farthest.outsideM!)} outside, at ${clock(farthest.at)}`,
    tally(
      'Reported as false, and counted as outside',
      points.filter(point => point.mocked).length,
    ),
    tally(
      'Not between a clock-in and the close',
      points.filter(point => !point.onTrail).length,
    ),
    tally('Beyond the edge of this plan', unseen),
  );
}

/** Every stored position on the AOR, to scale. Nothing, if there are none. */
export function trailPlan(pen: Pen, trail: ShiftTrail, times: Times): Block[] {
  const { aor, points } = trail;

  async function draw(y: number) {
    const top = y + 6;
    const plan = projection(trail, top);
    const frame = [PORTRAIT.left, top, WIDTH, HEIGHT] as const;
    pen.figure(canvas => {
      canvas
        .rect(...frame)
        .lineWidth(0.5)
        .stroke(RULE);
      canvas.rect(...frame).clip();
      drawAor(canvas, aor, plan);
      drawPath(canvas, points, plan);
    });
    await giveWay();
    const seen = points.filter(point => plan.shows(plan.spotOf(point)));
    let keyY = top + 6;
    for (const [verdict, dot] of Object.entries(DOTS)) {
      const isOfKind = (point: TrailPoint) => point.verdict === verdict;
      const count = points.filter(isOfKind).length;
      const spots = seen.filter(isOfKind).map(plan.spotOf);
      if (count > 0) {
        await giveWay();
        pen.figure(canvas => {
          new Map(spots.map(spot => [cellOf(spot), spot])).forEach(spot =>
            dot.draw(canvas, spot),
          );
          dot.draw(canvas, [KEY_X + 3, keyY]);
        });
        pen.text(
          `${dot.name}: ${counted(count, 'position')}`,
          KEY_X + 12,
          keyY + 3,
        );
        keyY += 13;
      }
    }
    drawScale(pen, plan.scale, top + HEIGHT);
    pen.paragraph(
      captionOf(trail, points.length - seen.length, times),
      KEY_X,
      keyY,
      {
        size: 7,
        color: MUTED,
        width: PORTRAIT.right - KEY_X,
        oneOff: true,
      },
    );
  }
  return points.length > 0 ? [{ height: HEIGHT + 6, draw }] : [];
}
