import type { LatLng } from '@guard/core/geofence/aor';
import { centerOf } from '@guard/core/geofence/extent';
import type { Post } from '@guard/core/schemas/post';
import type { AreaTone, MapArea } from '../maps/scene/mapContent';

/** A post with what the map needs of it, worked out once and not on every ping. */
export interface Site {
  post: Post;
  center: LatLng;
  areas: Record<AreaTone, MapArea>;
}

const { compare } = new Intl.Collator('en', { numeric: true });

/** In order of name. */
export const toSites = (posts: readonly Post[]): Site[] =>
  [...posts]
    .sort((one, other) => compare(one.name, other.name))
    .map(post => {
      const area = { id: post.id, aor: post, label: post.name };
      return {
        post,
        center: centerOf(post),
        areas: {
          normal: area,
          alert: { ...area, tone: 'alert' },
          muted: { ...area, tone: 'muted' },
        },
      };
    });
