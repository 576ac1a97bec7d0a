// BlazeFace proposes faces, and Face Mesh confirms one and places its features.
import { frameAround, meanPoint, toPicture, type Point } from './frame';
import type { Model, Models } from './models';
import type { Picture } from './picture';

const DETECTOR_SIDE = 128;
const MESH_SIDE = 192;
/** Face Mesh expects a quarter of the face's width as a margin on each side. */
const MESH_MARGIN = 1.5;
const MIN_MESH_SCORE = 0.5;
/** Bounds what a crowd in the picture can cost. */
const MAX_PROPOSALS = 3;

/** BlazeFace answers for each anchor with a logit, a box and six points. */
const VALUES_PER_ANCHOR = 17;
const ANCHORS = [
  { cells: 16, perCell: 2 },
  { cells: 8, perCell: 6 },
].flatMap(({ cells, perCell }) =>
  Array.from({ length: cells * cells * perCell }, (_, index): Point => {
    const cell = Math.floor(index / perCell);
    const size = DETECTOR_SIDE / cells;
    return {
      x: ((cell % cells) + 0.5) * size,
      y: (Math.floor(cell / cells) + 0.5) * size,
    };
  }),
);

/** The mesh's vertices at each eye's corners, the nose's tip and the mouth's corners. */
const FEATURES = [[33, 133], [362, 263], [1], [61], [291]];

interface Proposal {
  logit: number;
  center: Point;
  width: number;
  tilt: number;
}

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const middleOf = ({ width, height }: Picture): Point => ({
  x: width / 2,
  y: height / 2,
});

/** One for each likely face, the most central first. */
function propose(detector: Model, picture: Picture) {
  const middle = middleOf(picture);
  const longSide = Math.max(picture.width, picture.height);
  const frame = frameAround(DETECTOR_SIDE, middle, longSide);
  const [output] = detector(picture, frame);

  const likely = ANCHORS.flatMap((anchor, index): Proposal[] => {
    const value = (at: number) => output![index * VALUES_PER_ANCHOR + at]!;
    if (value(0) < 0) {
      return [];
    }
    const center = { x: anchor.x + value(1), y: anchor.y + value(2) };
    return [
      {
        logit: value(0),
        center: toPicture(frame, center),
        width: value(3) * frame.step.x,
        tilt: Math.atan2(value(8) - value(6), value(7) - value(5)),
      },
    ];
  });

  const faces: Proposal[] = [];
  for (const next of likely.sort((a, b) => b.logit - a.logit)) {
    const isSameFace = ({ center, width }: Proposal) =>
      distance(center, next.center) < Math.max(width, next.width) / 2;
    if (!faces.some(isSameFace)) {
      faces.push(next);
    }
  }
  return faces.sort(
    (a, b) => distance(a.center, middle) - distance(b.center, middle),
  );
}

/** The eyes, nose and mouth of the most central face, or null if there is none. */
export function findFace({ detector, mesh }: Models, picture: Picture) {
  const proposals = propose(detector, picture).slice(0, MAX_PROPOSALS);
  for (const { center, width, tilt } of proposals) {
    const frame = frameAround(MESH_SIDE, center, width * MESH_MARGIN, tilt);
    const [vertices, score] = mesh(picture, frame);
    if (score![0]! >= MIN_MESH_SCORE) {
      const vertex = (index: number) => ({
        x: vertices![index * 3]!,
        y: vertices![index * 3 + 1]!,
      });
      return FEATURES.map(feature =>
        toPicture(frame, meanPoint(feature.map(vertex))),
      );
    }
  }
  return null;
}
