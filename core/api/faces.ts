import { z } from 'zod';
import {
  faceComparisonSchema,
  faceDecisionSchema,
  faceReferenceSchema,
} from '../schemas/face';
import { idParams, idSchema, pageOf, pageQuery } from '../schemas/fields';
import { PAYROLL, ROLES, STAFF } from '../schemas/role';
import type { Call } from './call';

/** No call gives out a face template. */
export const faceCalls = {
  ofShift: {
    method: 'GET',
    path: '/shifts/:id/faces',
    summary: "How each of a shift's selfies compared, in time order",
    access: ROLES,
    params: idParams,
    reply: pageOf(faceComparisonSchema),
  },
  references: {
    method: 'GET',
    path: '/members/:id/faces',
    summary: "The pictures that a guard's selfies are compared with",
    access: STAFF,
    params: idParams,
    reply: pageOf(faceReferenceSchema),
  },
  provisional: {
    method: 'GET',
    path: '/faces/provisional',
    summary: "Active guards' references that wait to be confirmed, by name",
    access: PAYROLL,
    query: pageQuery,
    reply: pageOf(faceReferenceSchema),
  },
  decide: {
    method: 'POST',
    path: '/faces/decisions',
    summary: 'Say whether selfies show their guards; minutes do not change',
    access: STAFF,
    body: faceDecisionSchema,
    reply: z.object({
      /** Left as they were, since a colleague had decided the other way. */
      changedIds: z.array(idSchema),
    }),
  },
} as const satisfies Record<string, Call>;
