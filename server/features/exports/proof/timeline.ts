import type { SegmentKind, Statement } from '@guard/core/schemas/statement';
import { HOUR } from '@guard/core/time/units';
import type { Block } from '../../../platform/pdf/paginate';
import {
  AMBER,
  GREEN,
  INK,
  MUTED,
  PORTRAIT,
  RED,
  RULE,
  type Pen,
  SMALL_PRINT,
} from '../../../platform/pdf/pen';
import { drawFields } from '../pdf/frame';
import { SEGMENT_NAMES, STATUS_NAMES } from '../wording';
import { timesOf } from './words';

type Kind = SegmentKind | 'paid' | 'claimed';

/** Each has its own shape as well as colour, which a photocopy loses. */
const LOOKS: Record<Kind, { color: string; height: number; hollow?: true }> = {
  verified: { color: '#62C268', height: 16 },
  unconfirmed: { color: GREEN, height: 16, hollow: true },
  breach: { color: RED, height: 24 },
  stale: { color: MUTED, height: 10 },
  late: { color: AMBER, height: 5 },
  left_early: { color: AMBER, height: 5 },
  absent: { color: RED, height: 24, hollow: true },
  excused: { color: MUTED, height: 10, hollow: true },
  remaining: { color: RULE, height: 2 },
  paid: { color: INK, height: 3 },
  claimed: { color: AMBER, height: 4, hollow: true },
};

const NAMES = {
  ...SEGMENT_NAMES,
  excused: 'Not tracked',
  paid: 'Paid',
  claimed: 'Claimed',
};

const TRACK_STEP = 7;
const KEYS_PER_ROW = 7;
const MOST_TICKS = 12;

function drawBar(
  pen: Pen,
  kind: Kind,
  x: number,
  middle: number,
  width: number,
  scale = 1,
) {
  const { color, hollow } = LOOKS[kind];
  const height = Math.max(2, LOOKS[kind].height * scale);
  pen.figure(canvas => {
    // A minute of a long shift would otherwise be too thin to print.
    canvas.rect(x, middle - height / 2, Math.max(1, width), height);
    return hollow ? canvas.lineWidth(0.8).stroke(color) : canvas.fill(color);
  });
}

function bars(pen: Pen, statement: Statement): Block {
  const { segments, startAt, endAt, line, claims, period } = statement;
  const { clock } = timesOf(statement);
  const as = (kind: Kind, all: { from: string; to: string }[]) =>
    all.map(({ from, to }) => ({ kind, from, to }));
  const tracks = [
    as(
      'paid',
      line?.overrideKind || line?.paidElsewhereMin ? statement.paid : [],
    ),
    as('claimed', claims),
  ].filter(track => track.length > 0);
  const drawn = [...segments, ...tracks.flat()];
  const kinds = [...new Set(drawn.map(each => each.kind))];

  // An override or a claim may reach outside the schedule.
  const edges = [
    startAt,
    endAt,
    ...drawn.flatMap(({ from, to }) => [from, to]),
  ].map(Date.parse);
  const first = Math.min(...edges);
  const last = Math.max(...edges);
  const xOf = (instant: number) =>
    PORTRAIT.left + (PORTRAIT.width * (instant - first)) / (last - first);
  const tickStep = Math.ceil((last - first) / HOUR / MOST_TICKS) * HOUR;
  const axis = 30 + tracks.length * TRACK_STEP;
  const foot = axis + 26 + Math.ceil(kinds.length / KEYS_PER_ROW) * 13;

  function drawTrack(track: typeof drawn, middle: number) {
    for (const { kind, from, to } of track) {
      const x = xOf(Date.parse(from));
      drawBar(pen, kind, x, middle, xOf(Date.parse(to)) - x);
    }
  }

  function drawAxis(y: number) {
    pen.rules(PORTRAIT.left, [y], PORTRAIT.width, MUTED);
    for (let tick = first; tick <= last; tick += tickStep) {
      const x = xOf(tick);
      pen.rules(x - 0.25, [y + 1.5], 0.5, MUTED, 3);
      pen.text(clock(tick).slice(0, 5), x - 20, y + 11, {
        ...SMALL_PRINT,
        width: 40,
        align: 'center',
      });
    }
  }

  return {
    height: foot + 2,
    draw(y) {
      drawTrack(segments, y + 14);
      tracks.forEach((track, index) =>
        drawTrack(track, y + 31 + index * TRACK_STEP),
      );
      drawAxis(y + axis);
      kinds.forEach((kind, index) => {
        const x =
          PORTRAIT.left +
          ((index % KEYS_PER_ROW) * PORTRAIT.width) / KEYS_PER_ROW;
        const middle = y + axis + 23 + Math.floor(index / KEYS_PER_ROW) * 13;
        drawBar(pen, kind, x, middle, 10, 0.45);
        pen.text(NAMES[kind], x + 14, middle + 2.5, { size: 7 });
      });
      pen.text(
        `Times are in ${period.timezone}; +1 is the next day.`,
        PORTRAIT.left,
        y + foot,
        SMALL_PRINT,
      );
    },
  };
}

/** The shift's times, and the shift from start to end as a bar. */
export function timeline(pen: Pen, statement: Statement): Block[] {
  const { clock, range } = timesOf(statement);
  const fields: Block = {
    height: 36,
    draw: y =>
      drawFields(pen, PORTRAIT, y + 10, {
        SCHEDULE: range(statement.startAt, statement.endAt),
        STATUS: STATUS_NAMES[statement.status],
        'CLOCK-IN': clock(statement.clockInAt),
        'CLOCK-OUT': clock(statement.clockOutAt),
      }),
  };
  return [fields, bars(pen, statement)];
}
