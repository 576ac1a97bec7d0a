import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, toIso } from '@guard/core/time/units';
import { groupBy } from '../../platform/db/groupBy';

const LATEST_KEPT = 24;
const DAYS_KEPT = 30;

/** One generation of the database. The number orders them, since a clock can be wrong. */
export interface Snapshot {
  number: number;
  takenAt: number;
  file: string;
}

const NAME = /^backup-(\d+)-(\d{4}-\d\d-\d\dT\d\d)(\d\d)Z\.sqlite$/;

export function nextSnapshot(
  folder: string,
  earlier: Snapshot[],
  takenAt: number,
): Snapshot {
  const number = (earlier.at(-1)?.number ?? 0) + 1;
  const minute = toIso(takenAt).slice(0, 16).replace(':', '');
  const name = `backup-${String(number).padStart(6, '0')}-${minute}Z.sqlite`;
  return { number, takenAt, file: join(folder, name) };
}

/** Oldest first. The only one that 0.1.0 kept is number 0. */
export async function snapshotsIn(folder: string) {
  const snapshots: Snapshot[] = [];
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    const file = join(folder, name);
    const [, number, hour, minute] = NAME.exec(name) ?? [];
    if (number) {
      const takenAt = Date.parse(`${hour}:${minute}Z`);
      snapshots.push({ number: Number(number), takenAt, file });
    } else if (name === 'backup.sqlite') {
      snapshots.push({ number: 0, takenAt: (await stat(file)).mtimeMs, file });
    }
  }
  return snapshots.sort((a, b) => a.number - b.number);
}

export async function existingSnapshotsIn(folder: string) {
  const snapshots = await snapshotsIn(folder);
  if (snapshots.length === 0) {
    throw new Error(`There is no backup in ${folder}.`);
  }
  return snapshots;
}

/** Only days that have a snapshot count, so neither a pause nor a wrong clock clears the folder. */
export function outdated(snapshots: Snapshot[]) {
  const days = groupBy(snapshots, ({ takenAt }) => Math.floor(takenAt / DAY));
  const kept = new Set([
    ...snapshots.slice(-LATEST_KEPT),
    ...[...days.values()].slice(-DAYS_KEPT).map(([first]) => first),
  ]);
  return snapshots.filter(snapshot => !kept.has(snapshot));
}
