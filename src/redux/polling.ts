import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { api } from './api';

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
