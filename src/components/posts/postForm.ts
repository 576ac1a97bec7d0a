import {
  newPostSchema,
  type Post,
  type PostType,
} from '@guard/core/schemas/post';
import { z } from 'zod';
import { draftOf, radiusOf, type AorDraft } from './aorDraft';

export interface PostValues extends AorDraft {
  name: string;
  client: string;
  type: PostType;
  roundTheClock: boolean;
}

export const valuesOf = (post?: Post): PostValues => ({
  name: post?.name ?? '',
  client: post?.client ?? '',
  type: post?.type ?? 'detachment',
  roundTheClock: post?.roundTheClock ?? false,
  ...draftOf(post),
});

export const postFormSchema = z
  .custom<PostValues>()
  .transform((values): unknown => ({ ...values, radiusM: radiusOf(values) }))
  .pipe(newPostSchema);
