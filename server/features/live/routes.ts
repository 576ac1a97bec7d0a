import { liveCalls } from '@guard/core/api/live';
import type { Live } from '@guard/core/schemas/live';
import { selectIn } from '../../platform/db/selectIn';
import type { Db } from '../../platform/db/types';
import { JsonStream } from '../../platform/http/jsonStream';
import { eachPage } from '../../platform/http/paging';
import { readCounters, readSince } from '../../records/changeCounters';
import { postsOf, toPost } from '../../records/posts';
import { departuresOf, toShift } from '../../records/shifts';
import type { Api } from '../api';
import { liveGuardBatches, loadRemovedIds, ROWS_PER_READ } from './liveGuards';

function wholePicture(db: Db, agencyId: string, cursor: string, now: number) {
  const manned = new Set<string>();
  async function* guards() {
    for await (const batch of liveGuardBatches(db, agencyId, 0, now)) {
      batch.forEach(guard => manned.add(guard.postId));
      yield batch;
    }
  }
  async function* posts() {
    for await (const batch of eachPage(postsOf(db, agencyId), ROWS_PER_READ, {
      by: { sortName: 'text', id: 'text' },
    })) {
      yield batch
        .filter(post => post.active || manned.has(post.id))
        .map(toPost);
    }
  }
  async function* departures() {
    for await (const batch of eachPage(
      departuresOf(db, agencyId, now),
      ROWS_PER_READ,
      {
        by: { 'shifts.endAt': 'integer', 'shifts.key': 'integer' },
      },
    )) {
      yield batch.map(toShift);
    }
  }
  return new JsonStream<Live>({
    full: true,
    // Before the posts, which depend on them.
    guards: guards(),
    posts: posts(),
    departures: departures(),
    removedShiftIds: [],
    cursor,
  });
}

export function registerLiveRoutes({ route, database: { read }, clock }: Api) {
  route(liveCalls.get, async ({ query, caller: { agencyId } }) => {
    const { liveVersion, setupVersion } = await readCounters(read, agencyId);
    const [seenVersion = Infinity, seenSetup] = readSince(query.since);
    const cursor = `${liveVersion}.${setupVersion}`;
    const noNews = {
      full: false,
      posts: [],
      guards: [],
      departures: [],
      removedShiftIds: [],
      cursor,
    };

    // Posts and names rarely change; when one does, everything is sent again.
    if (seenSetup === setupVersion && seenVersion <= liveVersion) {
      if (seenVersion === liveVersion) {
        return noNews;
      }
      const removedShiftIds = await loadRemovedIds(read, agencyId, seenVersion);
      if (removedShiftIds) {
        const guards = liveGuardBatches(
          read,
          agencyId,
          seenVersion,
          clock.now(),
        );
        const departed = await selectIn(removedShiftIds, ids =>
          departuresOf(read, agencyId, clock.now()).where(
            'shifts.id',
            'in',
            ids,
          ),
        );
        return new JsonStream<Live>({
          ...noNews,
          guards,
          departures: departed.map(toShift),
          removedShiftIds,
        });
      }
    }
    return wholePicture(read, agencyId, cursor, clock.now());
  });
}
