import { authCalls } from '@guard/core/api/auth';
import { evidenceCalls } from '@guard/core/api/evidence';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { shiftForTest } from '../../testing/shiftForTest';

test('logs name a failure, and hold no token, password, photo or position', async () => {
  let logged = '';
  const { server, guard, phone } = await shiftForTest({
    log: { write: line => (logged += line) },
  });
  const event = phone.event('clock_in');
  const password = 'a memorable password';
  await server.setPassword(guard.id, password);
  await server.app.http.inject('/app/invite?token=the-secret');
  for (const table of ['attendanceEvents', 'links']) {
    await server.database.write(tx =>
      sql`alter table ${sql.table(table)} rename to ${sql.table(`${table}Gone`)}`.execute(
        tx,
      ),
    );
  }

  const failures = [
    await guard.refused(evidenceCalls.sendEvent, {
      body: event,
      query: { token: 'the-secret' },
    }),
    await guard.refused(authCalls.acceptInvite, {
      body: { token: 'the-secret', password },
    }),
  ];
  expect(failures).toMatchObject(
    Array(2).fill({
      status: 500,
      message: 'Something went wrong on the server.',
    }),
  );
  expect(logged).toContain('POST /attendance-events');
  for (const secret of [
    'the-secret',
    password,
    guard.accessToken(),
    event.selfieBase64.slice(0, 40),
    event.lat,
    event.lng,
  ]) {
    expect(logged).not.toContain(String(secret));
  }
});
