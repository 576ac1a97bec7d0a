import { flagCalls } from '@guard/core/api/flags';
import type { Flag, FlagChange } from '@guard/core/schemas/flag';
import { BULK_MAX_ITEMS } from '@guard/core/schemas/override';
import { callOnce } from '../../services/api/callOnce';
import {
  allPagesQuery,
  api,
  mutation,
  pagedQuery,
  query,
  toQueryResult,
} from '../api';

type FlagsChange = FlagChange & { ids: string[] };

/** Any number of them. Sent again after a failure, it leaves those that were done alone. */
async function changeFlags({ ids, ...change }: FlagsChange) {
  const changed: Flag[] = [];
  for (let start = 0; start < ids.length; start += BULK_MAX_ITEMS) {
    const { items } = await callOnce(flagCalls.updateMany, {
      body: { ...change, ids: ids.slice(start, start + BULK_MAX_ITEMS) },
    });
    changed.push(...items);
  }
  return changed;
}

export const flagsApi = api.injectEndpoints({
  endpoints: build => ({
    flags: pagedQuery(build, flagCalls.list, ['Flags']),
    allFlags: allPagesQuery(build, flagCalls.list),
    flag: query(build, flagCalls.get, ['Flags']),
    changeFlags: build.mutation<Flag[], FlagsChange>({
      queryFn: change => toQueryResult(changeFlags(change)),
      invalidatesTags: ['Flags', 'Shifts', 'Timesheets'],
    }),
    myPosts: query(build, flagCalls.myPosts, ['MyPosts']),
    chooseMyPosts: mutation(build, flagCalls.chooseMyPosts, [
      'MyPosts',
      'Flags',
    ]),
  }),
});
