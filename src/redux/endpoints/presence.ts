import { presenceCalls } from '@guard/core/api/presence';
import { api, mutation, query } from '../api';

export const presenceApi = api.injectEndpoints({
  endpoints: build => ({
    checks: query(build, presenceCalls.checks, ['Checks']),
    askForCheck: mutation(build, presenceCalls.ask, ['Checks']),
    phoneSharers: query(build, presenceCalls.phoneSharers, ['Shifts']),
  }),
});
