import type { Aor } from '@guard/core/geofence/aor';
import { isInAor } from '@guard/core/geofence/boundary';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue, useMemo } from 'react';
import { postsApi } from '../../redux/endpoints/posts';
import type { MapPing } from '../maps/scene/mapContent';

/** A post's pings of the last two weeks, each in or out of the shape as it is drawn. */
export function useRecentPings(
  postId: string | undefined,
  aor: Aor | undefined,
) {
  const { data, error, refetch } = postsApi.useRecentPingsQuery(
    postId ? { params: { id: postId } } : skipToken,
    { refetchOnFocus: false },
  );
  // A handle follows the finger first, and the colours catch up.
  const shape = useDeferredValue(aor);
  const pings = useMemo(
    () =>
      data?.positions.map(({ lat, lng }): MapPing => ({
        lat,
        lng,
        verdict: !shape
          ? 'unknown'
          : isInAor(shape, { lat, lng })
            ? 'inside'
            : 'outside',
      })),
    [data, shape],
  );
  return { pings, error, refetch };
}
