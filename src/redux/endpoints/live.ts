import { liveCalls } from '@guard/core/api/live';
import { POLL_TIMEOUT } from '../../constants/polling';
import { callApi } from '../../services/api/callApi';
import { trustedNow } from '../../services/clock/trustedTime';
import { api, toQueryResult } from '../api';
import { withChanges, type LivePicture } from '../livePicture';
import { cachedData } from '../polling';

async function fetchPicture(held?: LivePicture) {
  const changes = await callApi(
    liveCalls.get,
    { query: { since: held?.cursor } },
    held && { timeoutMs: POLL_TIMEOUT },
  );
  return withChanges(held, changes, trustedNow());
}

export const liveApi = api.injectEndpoints({
  endpoints: build => ({
    livePicture: build.query<LivePicture, void>({
      queryFn: (_, request) => toQueryResult(fetchPicture(cachedData(request))),
      providesTags: ['Live', 'Shifts'],
      // `withChanges` already keeps what did not change, without comparing it all.
      structuralSharing: false,
    }),
  }),
});
