import { SECOND } from '@guard/core/time/units';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { api } from './api';

export const POLL_INTERVAL = SECOND;

/** A poll that hangs holds up the next, so it is given up early. */
export const POLL_OPTIONS = { timeoutMs: 8 * SECOND };

export interface Heard {
  /** When the server last confirmed this. */
  heardAt: number;
}

/** What the running query returned last time, for those that ask only for changes. */
export function cachedData<Data>({
  getState,
  queryCacheKey = '',
}: BaseQueryApi) {
  const state = getState() as { api: ReturnType<typeof api.reducer> };
  return state.api.queries[queryCacheKey]?.data as Data | undefined;
}
