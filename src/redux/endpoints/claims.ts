import { claimCalls } from '@guard/core/api/claims';
import { api, mutation, query, type Tag } from '../api';

const CLAIMED: Tag[] = ['Shifts', 'Timesheets'];

export const claimsApi = api.injectEndpoints({
  endpoints: build => ({
    shiftClaims: query(build, claimCalls.list, CLAIMED),
    createClaim: mutation(build, claimCalls.create, CLAIMED),
    claimShifts: mutation(build, claimCalls.createForShifts, CLAIMED),
    withdrawClaim: mutation(build, claimCalls.withdraw, CLAIMED),
    withdrawOwnClaim: mutation(build, claimCalls.withdrawOwn, CLAIMED),
  }),
});
