import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Aor } from '@guard/core/geofence/aor';
import type { TraceFix } from './readTrace';
import { placeAt, type Limits } from './replayTrace';
import type { Replay } from './resultOf';

/**
 * The same shift as in `replayTrace`, but the app's tracker chooses the pings.
 * It runs under Jest, which holds the fakes of the phone's hardware.
 */
export async function replayOnPhone(
  trace: TraceFix[],
  aor: Aor,
  limits: Limits,
): Promise<Replay> {
  const fixes = trace.map(({ eastM, northM, ...fix }) => ({
    ...fix,
    ...placeAt(eastM, northM),
  }));
  const folder = await mkdtemp(join(tmpdir(), 'guard-replay-'));
  try {
    await writeFile(
      join(folder, 'given.json'),
      JSON.stringify({ fixes, aor, limits }),
    );
    await promisify(execFile)(
      process.execPath,
      [
        'node_modules/jest/bin/jest.js',
        '--roots',
        'scripts/replay/phone',
        '--runInBand',
      ],
      { env: { ...process.env, NODE_ENV: 'test', REPLAY_FOLDER: folder } },
    );
    return JSON.parse(await readFile(join(folder, 'result.json'), 'utf8'));
  } finally {
    await rm(folder, { recursive: true });
  }
}
