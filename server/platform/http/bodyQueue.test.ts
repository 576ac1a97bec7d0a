import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { systemClock } from '../scheduling/clock';
import { queueLargeBodies, WAITING_BYTES } from './bodyQueue';
import { createHttp } from './createHttp';
import { createRouter } from './route';

const MB = 1024 * 1024;

test('a burst is worked in order, and what would overfill the line is asked to retry', async () => {
  const { config, onSend } = queueLargeBodies();
  async function inLine(bytes: number, work: () => Promise<void>) {
    const request = { socket: {} };
    await config.admitLargeBody(request, bytes);
    await work().finally(() => onSend(request, null, null, () => {}));
  }
  const started: number[] = [];
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  const send = (upload: number) =>
    inLine(MB, async () => {
      started.push(upload);
      await held;
      if (upload === 3) {
        throw new Error('malformed');
      }
    });
  const uploads = [...Array(WAITING_BYTES / MB + 1).keys()];
  const burst = Promise.allSettled(uploads.map(send));

  await expect(send(-1)).rejects.toMatchObject({
    status: 429,
    retryAfterSec: 5,
  });
  await setImmediate();
  expect(started).toEqual([0]);

  release();
  const failed = (await burst).filter(each => each.status === 'rejected');
  expect(failed).toHaveLength(1);
  await send(-1);
  expect(started).toEqual([...uploads, -1]);
});

test("one member's backlogs do not keep another's waiting", async () => {
  const { config, onSend } = queueLargeBodies();
  let order = '';
  await Promise.all(
    [...'aaaaaab'].map(async memberId => {
      const request = { caller: { memberId }, socket: {} };
      await config.admitLargeBody(request, MB);
      order += memberId;
      onSend(request, null, null, () => {});
    }),
  );
  expect(order).toBe('aabaaaa');
});

test('an upload whose sender hung up while it waited is passed over', async () => {
  const { config, onSend } = queueLargeBodies();
  const requests = [0, 1, 2].map(() => ({ socket: { destroyed: false } }));
  const admissions = requests.map(request =>
    config
      .admitLargeBody(request, MB)
      .finally(() => onSend(request, null, null, () => {})),
  );
  requests[1].socket.destroyed = true;
  const outcomes = await Promise.allSettled(admissions);
  expect(outcomes.map(each => each.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test('an upload gives up its place when it is refused, fails or is abandoned', async () => {
  const http = await createHttp({ clock: systemClock });
  onTestFinished(() => http.close());
  let hangUp = () => {};
  createRouter(http, async () => ({ memberId: 'a', role: 'guard' })).route(
    {
      method: 'POST',
      path: '/uploads',
      access: ['guard'],
      body: z.object({ fate: z.enum(['stored', 'failed', 'abandoned']) }),
      reply: z.object({}),
    },
    async ({ body, reply }) => {
      if (body.fate === 'abandoned') {
        hangUp();
        await once(reply.raw, 'close');
      }
      return body.fate === 'failed' ? Promise.reject(new Error()) : {};
    },
    { bodyLimit: MB, ...queueLargeBodies() },
  );
  const url = `${await http.listen({ host: '127.0.0.1', port: 0 })}/uploads`;
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  };
  const large = (fate: string) => `{"fate":"${fate}"}`.padEnd(MB);

  const abandoned = httpRequest(url, post).end(large('abandoned'));
  hangUp = () => abandoned.destroy();
  await once(abandoned, 'error');
  const replies = await Promise.all(
    ['"', 'unknown', 'failed', 'stored'].map(fate =>
      http.inject({ ...post, url, payload: large(fate) }),
    ),
  );
  expect(replies.map(each => each.statusCode)).toEqual([422, 422, 500, 200]);
});
