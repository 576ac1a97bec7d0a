import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createBurstLine, WAITING_BYTES } from './burstLine';

const MB = 1024 * 1024;

test('a burst is worked in order, and what would overfill the line is asked to retry', async () => {
  const inLine = createBurstLine();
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
