import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { evidenceCalls } from '@guard/core/api/evidence';
import { expect, test } from 'vitest';
import { commandForTest } from '../testing/command';
import { agencyForTest } from '../testing/serverForTest';
import { createSharedStorage, folderForTest } from '../testing/sharedStorage';
import { postgresUrl } from '../testing/testDatabase';
import { testPhone } from '../testing/testPhone';

/** Node's options for a disk on which `method` fails once the file `trigger` exists. */
function failingDisk(method: string, trigger: string) {
  const source = `
    import { existsSync, promises } from 'node:fs';
    const handle = await promises.open(process.execPath);
    await handle.close();
    const real = handle.${method};
    Object.getPrototypeOf(handle).${method} = async function () {
      if (existsSync(${JSON.stringify(trigger)})) {
        throw Object.assign(new Error('i/o error'), { code: 'EIO' });
      }
      return real.call(this);
    };`;
  return `--import=data:text/javascript,${encodeURIComponent(source)}`;
}

test.each([
  ['a photo', 'sync'],
  ...(postgresUrl ? [] : [['a commit', 'datasync']]),
])(
  'when the sync of %s fails the server stops with no answer, and the resend counts once',
  async (_, method) => {
    const now = Date.now();
    const command = await commandForTest();
    const storage = await createSharedStorage();
    const { server, agency, guard, post } = await agencyForTest({
      now,
      ...(await storage.serverOptions()),
    });
    const shift = await agency.addShift({ guard, post, startAt: now });
    const body = testPhone(server, guard, shift).event('clock_in');
    const token = guard.accessToken();
    await server.database.close();

    const trigger = join(await folderForTest(), 'fail');
    const failing = await command.serve({
      ...storage.env,
      NODE_OPTIONS: failingDisk(method, trigger),
    });
    await writeFile(trigger, '');
    await expect(
      failing.send(evidenceCalls.sendEvent, { body }, token),
    ).rejects.toThrow();
    const { code, stderr } = await failing.exited;
    expect(code).toBe(1);
    expect(JSON.parse(stderr)).toMatchObject({
      msg: expect.stringContaining('a sync to the disk failed'),
      error: { code: 'EIO' },
    });

    const { send } = await command.serve(storage.env);
    expect((await send(evidenceCalls.sendEvent, { body }, token)).status).toBe(
      201,
    );
    const events = await send(evidenceCalls.events, { params: shift }, token);
    expect((await events.json()).items).toHaveLength(1);
    const selfie = await send(evidenceCalls.selfie, { params: body }, token);
    expect(Buffer.from(await selfie.arrayBuffer()).toString('base64')).toBe(
      body.selfieBase64,
    );
  },
);
