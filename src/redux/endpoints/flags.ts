import { flagCalls } from '@guard/core/api/flags';
import type { FlagSummary } from '@guard/core/schemas/flag';
import { callApi } from '../../services/api/callApi';
import { trustedNow } from '../../services/clock/trustedTime';
import { api, mutation, pagedQuery, query, toQueryResult } from '../api';
import { cachedData, POLL_OPTIONS, type Heard } from '../polling';

/** `raised` is kept until newer flags replace it, so its identity marks an alert. */
async function fetchSummary(held?: FlagSummary) {
  const summary = await callApi(
    flagCalls.summary,
    { query: { since: held?.cursor } },
    POLL_OPTIONS,
  );
  const { raised } = held && summary.raised.length === 0 ? held : summary;
  return { ...summary, raised, heardAt: trustedNow() };
}

export const flagsApi = api.injectEndpoints({
  endpoints: build => ({
    flags: pagedQuery(build, flagCalls.list, ['Flags']),
    flag: query(build, flagCalls.get, ['Flags']),
    updateFlag: mutation(build, flagCalls.update, ['Flags']),
    flagSummary: build.query<FlagSummary & Heard, void>({
      queryFn: (_, request) => toQueryResult(fetchSummary(cachedData(request))),
      providesTags: ['Flags'],
    }),
  }),
});
