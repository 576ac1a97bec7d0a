import { z } from 'zod';
import {
  aorSchema,
  centerSchema,
  polygonSchema,
  radiusSchema,
  savedAorSchema,
  shapeSchema,
} from './aor';
import {
  idSchema,
  NAME_MAX_LENGTH,
  optionalText,
  pageQuery,
  requiredText,
} from './fields';
import { activeFilter } from './member';

export const POST_TYPES = [
  'detachment',
  'mall',
  'bank',
  'subdivision',
  'other',
] as const;
export type PostType = (typeof POST_TYPES)[number];
const postTypeSchema = z.enum(POST_TYPES, 'Choose the type of post.');

/** A post carries the fields of its present AOR, so it can be used as one. */
export const postSchema = z
  .object({
    id: idSchema,
    agencyId: idSchema,
    name: z.string(),
    client: z.string(),
    type: postTypeSchema,
    active: z.boolean(),
    /** It is unmanned whenever nobody is rostered. A phone may hold a copy from before this field. */
    roundTheClock: z.boolean().default(false),
  })
  .and(savedAorSchema);
export type Post = z.infer<typeof postSchema>;

const postDetailsSchema = z.object({
  name: requiredText("Enter the post's name."),
  client: requiredText("Enter the client's name."),
  type: postTypeSchema,
  roundTheClock: z
    .boolean('Say whether the post is manned round the clock.')
    .optional(),
});

export const newPostSchema = postDetailsSchema.and(aorSchema);
export type NewPost = z.output<typeof newPostSchema>;

/** AOR fields are laid over the present AOR, and the result is checked whole. */
export const postChangeSchema = postDetailsSchema
  .extend({
    active: z.boolean('Say whether the post is active.'),
    shape: shapeSchema,
    center: centerSchema.nullable(),
    radiusM: radiusSchema.nullable(),
    polygon: polygonSchema.nullable(),
  })
  .partial();
export type PostChange = z.output<typeof postChangeSchema>;

export const postListQuery = pageQuery.extend({
  /** Words from the name or client; case and accents are ignored. */
  search: optionalText(NAME_MAX_LENGTH).optional(),
  active: activeFilter,
});
