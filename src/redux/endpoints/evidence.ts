import { evidenceCalls } from '@guard/core/api/evidence';
import { allPagesQuery, api, query } from '../api';

export const evidenceApi = api.injectEndpoints({
  endpoints: build => ({
    trail: query(build, evidenceCalls.trail),
    shiftEvents: allPagesQuery(build, evidenceCalls.events),
  }),
});
