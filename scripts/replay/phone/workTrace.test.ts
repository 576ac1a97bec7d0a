import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dutyCalls } from '@guard/core/api/duty';
import { verdictOf } from '@guard/core/geofence/verdict';
import { SHIFT_MIN_LENGTH } from '@guard/core/schemas/shiftLength';
import {
  at,
  guardAtPost,
} from '../../../src/services/duty/testing/guardAtPost';
import { playFixes } from '../../../src/services/tracking/testing/playFixes';
import { resultOf } from '../resultOf';

const fileNamed = (name: string) => join(process.env.REPLAY_FOLDER!, name);

test('a trace is worked as one shift', async () => {
  const given = JSON.parse(readFileSync(fileNamed('given.json'), 'utf8'));
  const { aor, limits } = given;
  const startAt = at('06:00');
  const fixes: any[] = given.fixes.map((fix: any) => ({
    ...fix,
    at: startAt + fix.afterMs,
  }));
  const isInside = (fix: any) =>
    verdictOf(fix, aor, limits.accuracyLimitM) === 'inside';
  const [first, last] = [fixes.find(isInside), fixes.at(-1)];
  const endAt = Math.max(startAt + SHIFT_MIN_LENGTH, last.at);
  const duty = await guardAtPost({
    now: first?.at,
    startAt,
    endAt,
    aor,
    settings: limits,
    phone: { position: first ?? null, accuracyM: first?.accuracyM },
  });

  if (first) {
    await duty.clock('clock_in');
    await duty.set({ radio: 'airplane' });
    await playFixes(
      duty,
      fixes.filter(fix => fix.at > first.at),
    );
    await duty.set({ radio: 'online' });
    if (last !== first && isInside(last)) {
      await duty.set({ position: last });
      await duty.clock('clock_out');
    } else {
      await duty.agency.commander.call(dutyCalls.end, {
        params: { id: duty.shift.id },
        body: { note: 'The trace ended.' },
      });
    }
  }
  await duty.server.advanceTo(Math.max(duty.now(), endAt + 1));

  const result = await resultOf(duty.agency.hr, duty.shift.id);
  expect(result.statement.status).toBe(first ? 'completed' : 'missed');
  writeFileSync(fileNamed('result.json'), JSON.stringify(result));
});
