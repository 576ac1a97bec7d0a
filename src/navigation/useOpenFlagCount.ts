import { flagsApi } from '../redux/endpoints/flags';

/** Read from the summary that `FlagAlerts` keeps fresh. */
export const useOpenFlagCount = () =>
  flagsApi.endpoints.flagSummary.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.openCount ?? 0 }),
  }).count;
