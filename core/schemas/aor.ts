import { z } from 'zod';
import type { Aor } from '../geofence/aor';
import {
  POLYGON_MAX_VERTICES,
  POLYGON_MIN_VERTICES,
  polygonFault,
  withoutRepeats,
  type PolygonFault,
} from '../geofence/polygon';
import { latLngSchema } from './fields';

export const RADIUS_MIN_M = 20;
export const RADIUS_MAX_M = 2000;

/** Leaves room for repeated corners, which are dropped before counting. */
const POLYGON_MAX_SENT = 10 * POLYGON_MAX_VERTICES;

const RADIUS_RANGE = `The radius must be a whole number from ${RADIUS_MIN_M} to ${RADIUS_MAX_M} m.`;
const CHOOSE_SHAPE = 'Choose a circle or a polygon.';

export const POLYGON_MESSAGES: Record<PolygonFault, string> = {
  too_few: `A polygon needs at least ${POLYGON_MIN_VERTICES} corners.`,
  too_many: `A polygon can have at most ${POLYGON_MAX_VERTICES} corners.`,
  no_area: 'The corners lie in one line, so the polygon has no area.',
  crosses: 'The polygon must not cross or touch itself.',
};

export const shapeSchema = z.enum(['circle', 'polygon'], CHOOSE_SHAPE);

export const centerSchema = z.object(
  latLngSchema.shape,
  'Set the centre of the circle.',
);

export const radiusSchema = z
  .number(RADIUS_RANGE)
  .int(RADIUS_RANGE)
  .min(RADIUS_MIN_M, RADIUS_RANGE)
  .max(RADIUS_MAX_M, RADIUS_RANGE);

export const polygonSchema = z
  .array(latLngSchema, POLYGON_MESSAGES.too_few)
  .max(POLYGON_MAX_SENT, POLYGON_MESSAGES.too_many)
  .transform((sent, context) => {
    const polygon = withoutRepeats(sent);
    const fault = polygonFault(polygon);
    if (fault) {
      context.addIssue({ code: 'custom', message: POLYGON_MESSAGES[fault] });
    }
    return polygon;
  });

/** Checks a drawn AOR. The other shape's fields, and any others, are dropped. */
export const aorSchema = z.discriminatedUnion(
  'shape',
  [
    z.object({
      shape: z.literal('circle'),
      center: centerSchema,
      radiusM: radiusSchema,
    }),
    z.object({ shape: z.literal('polygon'), polygon: polygonSchema }),
  ],
  CHOOSE_SHAPE,
) satisfies z.ZodType<Aor>;

/** An AOR in a reply. It was checked when it was saved. */
export const savedAorSchema = z.discriminatedUnion('shape', [
  z.object({
    shape: z.literal('circle'),
    center: latLngSchema,
    radiusM: z.number(),
  }),
  z.object({ shape: z.literal('polygon'), polygon: z.array(latLngSchema) }),
]) satisfies z.ZodType<Aor>;
