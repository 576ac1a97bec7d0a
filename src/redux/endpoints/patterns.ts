import type { Call, CallInput } from '@guard/core/api/call';
import { patternCalls } from '@guard/core/api/patterns';
import { MINUTE } from '@guard/core/time/units';
import { callApi } from '../../services/api/callApi';
import { api, mutation, query } from '../api';
import { FOLLOWING_SHIFTS } from './shifts';

/** A pattern gives way to pings, so a large one takes its time. */
const PATIENT = { timeoutMs: 5 * MINUTE };

export const patternsApi = api.injectEndpoints({
  endpoints: build => {
    const pattern = <C extends Call>(call: C) =>
      mutation(build, call, FOLLOWING_SHIFTS, PATIENT);
    return {
      fillWeek: pattern(patternCalls.fillWeek),
      copyWeeks: pattern(patternCalls.copyWeeks),
      changeFollowing: pattern(patternCalls.changeFollowing),
      cancelFollowing: pattern(patternCalls.cancelFollowing),
      cancelPreview: query(build, patternCalls.cancelFollowing),
    };
  },
});

type PatternCall = (typeof patternCalls)[keyof typeof patternCalls];

export const previewPattern = <C extends PatternCall>(
  call: C,
  { body }: CallInput<C> & { body: object },
) => callApi(call, { body: { ...body, dryRun: true } } as never, PATIENT);
