import { flagCalls } from '@guard/core/api/flags';
import { fetchPage, mapPage } from '../../platform/http/paging';
import { filterFlags, findFlag, flagsOf, toFlag } from '../../records/flags';
import type { Api } from '../api';
import { changeFlag, explainFlag } from './changeFlag';
import { summariseFlags } from './flagSummary';

export function registerFlagRoutes({ route, act, database }: Api) {
  const { read } = database;

  route(flagCalls.list, async ({ query, caller }) => {
    const flags = filterFlags(flagsOf(read, caller), query);
    const page = await fetchPage(flags, query, {
      by: { 'flags.openedAt': 'integer', 'flags.key': 'integer' },
      descending: true,
    });
    return mapPage(page, toFlag);
  });

  route(flagCalls.summary, ({ query, caller }) =>
    summariseFlags(read, caller, query.since),
  );

  route(flagCalls.get, async ({ params, caller }) =>
    toFlag(await findFlag(read, caller, params.id)),
  );

  act(flagCalls.update, async (tx, { params, body, caller, now }) => {
    const flag = await findFlag(tx, caller, params.id);
    await changeFlag(tx, caller, flag, body, now);
    return toFlag(await findFlag(tx, caller, params.id));
  });

  act(flagCalls.explain, async (tx, { params, body, caller, now }) => {
    const flag = await findFlag(tx, caller, params.id);
    await explainFlag(tx, flag, body.explanation, now);
    return toFlag(await findFlag(tx, caller, params.id));
  });
}
