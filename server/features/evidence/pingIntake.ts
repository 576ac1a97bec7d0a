import type { PingUpload, RejectedPing } from '@guard/core/schemas/ping';
import type { Tx } from '../../platform/db/types';
import { writeTogether } from '../../platform/db/writeTogether';
import type { Caller } from '../../platform/http/caller';
import type { KnownAors } from '../../records/rulesInForce';
import type { Api } from '../api';
import { storePings, type Upload } from './storePings';

/** An upload with more pings than this is a backlog. */
const LIVE_MAX_PINGS = 20;
const PINGS_PER_JOB = 500;

/** Uploads that wait together are stored by one job, and backlogs let live pings by. */
export function createPingIntake({ database, clock }: Api) {
  const aors: KnownAors = new Map();
  database.onRollback(() => aors.clear());

  const job = (tx: Tx, uploads: Upload[]) =>
    storePings(tx, uploads, clock.now(), aors);
  const batching = {
    maxSize: PINGS_PER_JOB,
    sizeOf: (upload: Upload) => upload.pings.length,
    agencyOf: (upload: Upload) => upload.agencyId,
  };
  const storeLive = writeTogether(database.write, job, batching);
  const storeBacklog = writeTogether(database.writeUnhurried, job, batching);

  return async (
    { agencyId, memberId }: Caller,
    sent: (PingUpload | RejectedPing)[],
  ) => {
    const pings = sent.filter(ping => 'shiftId' in ping);
    const malformed = sent.filter(ping => 'message' in ping);
    const store = pings.length > LIVE_MAX_PINGS ? storeBacklog : storeLive;
    const rejected = [
      ...malformed,
      ...(await store({ agencyId, memberId, pings })),
    ];
    return { accepted: sent.length - rejected.length, rejected };
  };
}
