import { reasonForSilence } from '@guard/core/judge/silence';
import { prepareForList, type List } from '../../platform/db/prepared';
import type { Tx } from '../../platform/db/types';
import { loadPhoneNotes } from '../../records/phoneNotes';
import { incrementCounters } from '../counters/changeCounters';

const loadSilences = prepareForList('bigint', (db, keys: List<number>) =>
  db
    .selectFrom('flags')
    .innerJoin('shifts', 'shifts.key', 'flags.shiftKey')
    .leftJoin('pings', before =>
      before
        .onRef('pings.shiftKey', '=', 'flags.shiftKey')
        .onRef('pings.at', '=', 'flags.openedAt'),
    )
    .select([
      'flags.key',
      'flags.agencyId',
      'flags.shiftKey',
      'flags.openedAt',
      'flags.closedAt',
      'flags.cause',
      'flags.batteryPct',
      'pings.batteryPct as batteryBefore',
      'shifts.closedAt as shiftClosedAt',
      'shifts.closedBy',
    ])
    .where('flags.shiftKey', 'in', keys)
    .where('flags.kind', '=', 'stale_location')
    .where('flags.withdrawn', '=', 0),
);

/** Gives each of these shifts' stale flags its cause. Returns the flags that changed. */
export async function saveSilenceReasons(tx: Tx, shiftKeys: number[]) {
  const silences = await loadSilences(tx, shiftKeys);
  const notes = await loadPhoneNotes(
    tx,
    silences.map(flag => flag.shiftKey),
  );
  const changed = [];
  for (const flag of silences) {
    const { key, openedAt, closedAt, shiftClosedAt, closedBy } = flag;
    const reason = reasonForSilence(
      {
        from: openedAt,
        to: closedAt,
        ranToClose:
          closedAt !== null &&
          closedAt === shiftClosedAt &&
          closedBy !== 'clock_out',
        batteryPct: flag.batteryBefore,
      },
      notes.get(flag.shiftKey) ?? [],
    );
    if (reason.cause !== flag.cause || reason.batteryPct !== flag.batteryPct) {
      await tx
        .updateTable('flags')
        .set(reason)
        .where('key', '=', key)
        .execute();
      changed.push(flag);
    }
  }
  await incrementCounters(
    tx,
    'flagsVersion',
    changed.map(flag => flag.agencyId),
  );
  return changed;
}
