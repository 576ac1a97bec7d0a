import { evidenceCalls } from '@guard/core/api/evidence';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { shiftForTest } from '../../testing/shiftForTest';

test.each([
  { ending: 'commit', meanwhile: 'active' },
  { ending: 'rollback', meanwhile: 'scheduled' },
])(
  'a connection lost at a $ending is answered as unconfirmed, and the resend counts once',
  async ({ ending, meanwhile }) => {
    const { guard, phone, params, status } = await shiftForTest({
      log: { write() {} },
    });
    const { query } = pg.Client.prototype;
    const line = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => line.mockRestore());
    line.mockImplementation(async function (statement) {
      if (statement.text !== 'commit') {
        return query.call(this, statement);
      }
      line.mockRestore();
      await query.call(this, ending);
      throw new Error('Connection terminated unexpectedly');
    });

    const body = phone.event('clock_in');
    expect(
      await guard.refused(evidenceCalls.sendEvent, { body }),
    ).toMatchObject({
      status: 503,
      code: 'unconfirmed',
    });
    expect(await status()).toBe(meanwhile);

    const { id } = await phone.sendEvent(body);
    expect(
      (await guard.call(evidenceCalls.events, { params })).items,
    ).toHaveLength(1);
    await guard.call(evidenceCalls.selfie, { params: { id } });
  },
);
