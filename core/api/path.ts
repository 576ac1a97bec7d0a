import type { Call } from './call';

/** The call's path with its `:name` parameters filled in. */
export const pathOf = (call: Call, params: Record<string, unknown> = {}) =>
  call.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name] ?? '')),
  );
