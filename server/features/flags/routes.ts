import { flagCalls } from '@guard/core/api/flags';
import { refusal } from '../../platform/http/errors';
import { fetchPage, mapPage, wholePage } from '../../platform/http/paging';
import { spareHeaders } from '../../platform/http/spareHeaders';
import {
  filterFlags,
  findFlag,
  findFlags,
  flagsOf,
  toFlag,
} from '../../records/flags';
import { assertStillCaller } from '../../records/sessions';
import type { Api } from '../api';
import { changeFlags, explainFlag } from './changeFlag';
import { summariseFlags, waitForRinging } from './flagSummary';
import { chooseMyPosts, loadMyPosts } from './myPosts';
import { isOnMyPost, loadRinging } from './ringing';

export function registerFlagRoutes({
  route,
  act,
  database,
  clock,
  closing,
}: Api) {
  const { read } = database;

  route(flagCalls.list, async ({ query, caller }) => {
    const flags = filterFlags(flagsOf(read, caller), query).$if(
      query.myPosts === true,
      mine => mine.where(isOnMyPost(read, caller)),
    );
    const page = await fetchPage(flags, query, {
      by: { 'flags.openedAt': 'integer', 'flags.key': 'integer' },
      descending: true,
    });
    return mapPage(page, toFlag);
  });

  route(flagCalls.summary, async ({ query, caller, reply }) => {
    if (query.waitSec > 0) {
      await waitForRinging(
        () => loadRinging(read, caller, clock.now()),
        query,
        () => !closing.aborted && !reply.raw.destroyed,
      );
      // A shutdown does not wait for a request that was given up.
      if (reply.raw.destroyed) {
        throw refusal('hung_up', 'Nobody is waiting for this reply.');
      }
      await assertStillCaller(read, caller);
    }
    const summary = await summariseFlags(
      read,
      caller,
      query.since,
      clock.now(),
    );
    spareHeaders(reply);
    return summary;
  });

  route(flagCalls.myPosts, ({ caller }) => loadMyPosts(read, caller));

  act(flagCalls.chooseMyPosts, async (tx, { body, caller }) => {
    await chooseMyPosts(tx, caller, body.postIds);
    return loadMyPosts(tx, caller);
  });

  route(flagCalls.get, async ({ params, caller }) =>
    toFlag(await findFlag(read, caller, params.id)),
  );

  act(flagCalls.update, async (tx, { params, body, caller, now }) => {
    const flag = await findFlag(tx, caller, params.id);
    await changeFlags(tx, caller, [flag], body, now);
    return toFlag(await findFlag(tx, caller, params.id));
  });

  act(flagCalls.updateMany, async (tx, { body, caller, now }) => {
    const flags = await findFlags(tx, caller, body.ids);
    const standing = flags.filter(flag => !flag.withdrawn);
    await changeFlags(tx, caller, standing, body, now);
    return wholePage((await findFlags(tx, caller, body.ids)).map(toFlag));
  });

  act(flagCalls.explain, async (tx, { params, body, caller, now }) => {
    const flag = await findFlag(tx, caller, params.id);
    await explainFlag(tx, flag, body.explanation, now);
    return toFlag(await findFlag(tx, caller, params.id));
  });
}
