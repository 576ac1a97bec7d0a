import type { PingUpload, RejectedPing } from '@guard/core/schemas/ping';
import type { Api } from '../api';
import { writeTogether } from '../db/writeTogether';
import type { KnownAors } from './rulesInForce';
import { storePings, type Upload } from './storePings';

/** An upload with more pings than this is a backlog. */
const LIVE_MAX_PINGS = 20;
const LIVE_PINGS_PER_JOB = 500;

/**
 * Live pings that wait together are stored by one job. Backlogs take turns
 * outside the write queue, so a live ping never waits behind more than one.
 */
export function createPingIntake({ database, clock }: Api) {
  const aors: KnownAors = new Map();
  database.onRollback(() => aors.clear());

  const storeLive = writeTogether(
    database,
    (tx, uploads: Upload[]) => storePings(tx, uploads, clock.now(), aors),
    { maxSize: LIVE_PINGS_PER_JOB, sizeOf: upload => upload.pings.length },
  );

  let backlogs: Promise<unknown> = Promise.resolve();
  async function storeBacklog(upload: Upload) {
    const turn = backlogs.then(() =>
      database.write(tx => storePings(tx, [upload], clock.now(), aors)),
    );
    backlogs = turn.catch(() => {});
    return (await turn).flat();
  }

  return async (memberId: string, sent: (PingUpload | RejectedPing)[]) => {
    const pings = sent.filter(ping => 'shiftId' in ping);
    const malformed = sent.filter(ping => 'message' in ping);
    const store = pings.length > LIVE_MAX_PINGS ? storeBacklog : storeLive;
    const rejected = [...malformed, ...(await store({ memberId, pings }))];
    return { accepted: sent.length - rejected.length, rejected };
  };
}
