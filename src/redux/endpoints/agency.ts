import { agencyCalls } from '@guard/core/api/agency';
import { auditCalls } from '@guard/core/api/audit';
import { memberCalls } from '@guard/core/api/members';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { callApi } from '../../services/api/callApi';
import { api, mutation, pagedQuery, query, toQueryResult } from '../api';

type SetUpProgress = Record<'post' | 'guard' | 'shift', boolean>;

async function readSetUpProgress(): Promise<SetUpProgress> {
  const [posts, guards, shifts] = await Promise.all([
    callApi(postCalls.list, { query: { limit: 1 } }),
    callApi(memberCalls.list, { query: { limit: 1, role: 'guard' } }),
    callApi(shiftCalls.list, { query: { limit: 1 } }),
  ]);
  return {
    post: posts.items.length > 0,
    guard: guards.items.length > 0,
    shift: shifts.items.length > 0,
  };
}

export const agencyApi = api.injectEndpoints({
  endpoints: build => ({
    agency: query(build, agencyCalls.get, ['Agency']),
    updateAgency: mutation(build, agencyCalls.update, ['Agency', 'Periods']),
    auditTrail: pagedQuery(build, auditCalls.list, ['Audit']),
    setUpProgress: build.query<SetUpProgress, void>({
      queryFn: () => toQueryResult(readSetUpProgress()),
      providesTags: ['Posts', 'Members', 'Shifts'],
    }),
  }),
});
