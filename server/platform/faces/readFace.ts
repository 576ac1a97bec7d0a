import { findFace, middleOf } from './findFace';
import { crop, frameAround, frameFitting, meanPoint } from './frame';
import type { Point } from './frame';
import type { Models } from './models';
import { decodePicture, type Picture } from './picture';
import { UNREADABLE, type FaceReading } from './reading';

const ALIGNED_SIDE = 112;
/** Where MobileFaceNet was trained to see the eyes, the nose and the mouth's corners. */
const ALIGNED_FEATURES = [
  { x: 38.2946, y: 51.6963 },
  { x: 73.5318, y: 51.5014 },
  { x: 56.0252, y: 71.7366 },
  { x: 41.5493, y: 92.3655 },
  { x: 70.7299, y: 92.2041 },
];

function brightnessAround(picture: Picture, center: Point, width: number) {
  const pixels = crop(picture, frameAround(16, center, width));
  return pixels.reduce((sum, value) => sum + value) / pixels.length;
}

export async function readFace(
  models: Models,
  jpeg: Uint8Array,
): Promise<FaceReading> {
  const picture = await decodePicture(jpeg);
  if (!picture) {
    return UNREADABLE;
  }
  const features = findFace(models, picture);
  if (!features) {
    const half = Math.min(picture.width, picture.height) / 2;
    const brightness = brightnessAround(picture, middleOf(picture), half);
    return { template: null, brightness };
  }
  const frame = frameFitting(ALIGNED_SIDE, ALIGNED_FEATURES, features);
  const [embedding] = models.embedder(picture, frame);
  const length = Math.hypot(...embedding!);
  const half = (ALIGNED_SIDE * Math.hypot(frame.step.x, frame.step.y)) / 2;
  return {
    template: embedding!.map(value => value / length),
    brightness: brightnessAround(picture, meanPoint(features), half),
  };
}
