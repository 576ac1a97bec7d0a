import type { AuditDetail } from '@guard/core/schemas/audit';
import type { Tx } from '../../../platform/db/types';
import { counter } from './columns';

/** Until now only the audit trail knew an agency's earlier ping intervals. */
export async function keepPingIntervals(tx: Tx) {
  await tx.schema
    .alterTable('agencyLimits')
    .addColumn('pingIntervalSec', 'integer', counter)
    .execute();
  await tx
    .updateTable('agencyLimits')
    .set(({ selectFrom }) => ({
      pingIntervalSec: selectFrom('agencies')
        .select('agencies.pingIntervalSec')
        .whereRef('agencies.id', '=', 'agencyLimits.agencyId'),
    }))
    .execute();

  const newestFirst = await tx
    .selectFrom('auditEntries')
    .select(['agencyId', 'at', 'details'])
    .where('action', '=', 'agency.changed')
    .orderBy('key', 'desc')
    .execute();
  for (const { agencyId, at, details } of newestFirst) {
    const change = (JSON.parse(details) as AuditDetail[]).find(
      ({ field }) => field === 'pingIntervalSec',
    );
    if (change) {
      await tx
        .updateTable('agencyLimits')
        .set({ pingIntervalSec: Number(change.from) })
        .where('agencyId', '=', agencyId)
        .where('effectiveAt', '<', at)
        .execute();
    }
  }
}
