import type { FaceResult } from '@guard/core/schemas/face';
import { similarityOf, type FaceReading } from '../../platform/faces/reading';
import { unpackTemplate } from '../../records/faceReferences';

/** docs/faces.md has the error rates that these give. */
const MIN_SIMILARITY = 0.4;
const MIN_BRIGHTNESS = 0.15;

const isDark = ({ brightness }: FaceReading) =>
  brightness !== null && brightness < MIN_BRIGHTNESS;

/** Null unless the picture is fit to be a reference. */
export const clearTemplateOf = (reading: FaceReading) =>
  isDark(reading) ? null : reading.template;

/** Undefined if the picture has no face, or no reference has. */
export const closestTo = <Reference extends { template: Buffer | null }>(
  { template }: FaceReading,
  references: Reference[],
) =>
  references
    .flatMap(reference =>
      template && reference.template?.length
        ? [
            {
              ...reference,
              similarity: similarityOf(
                template,
                unpackTemplate(reference.template),
              ),
            },
          ]
        : [],
    )
    .sort((a, b) => b.similarity - a.similarity)[0];

/** A match counts however dark it is. The dark only excuses the lack of one. */
export function faceResult(reading: FaceReading, similarity = 0): FaceResult {
  if (similarity >= MIN_SIMILARITY) {
    return 'same';
  }
  if (isDark(reading)) {
    return 'too_dark';
  }
  return reading.template ? 'someone_else' : 'no_face';
}
