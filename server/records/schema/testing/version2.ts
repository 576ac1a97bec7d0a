import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { folderForTest } from '../../../testing/sharedStorage';
import type { TestServer } from '../../../testing/testServer';
import { toTheCentimetre } from './toTheCentimetre';

/**
 * Sample data: the data folder and the backup that release 0.1.0 wrote, byte for
 * byte, and what it answered. Never make it again with later code.
 *
 * A locked period and an open one each hold an override of every kind, reviewed
 * lines and notes on flags. Late pings owe one locked line 130.00, of which an
 * adjustment has settled 50.00. There are also an adjustment of HR's own, dated
 * rates, a redrawn AOR, an attempt, an invite, and a guard who is outside now.
 */
export const version2 = JSON.parse(
  brotliDecompressSync(
    readFileSync(new URL('version2.json.br', import.meta.url)),
  ).toString(),
);

export async function unpack(name: 'dataFolder' | 'backupFolder') {
  const folder = await folderForTest();
  for (const [path, hex] of Object.entries<string>(version2[name])) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), hex, 'hex');
  }
  return folder;
}

const records = (csv: string) => parse(csv, { bom: true, columns: true });

/** Each change that was meant has its step in the changelog. */
function asUpgraded(url: string, answer: any) {
  if (url.endsWith('show=after_lock')) {
    return {
      items: answer.items.map(({ id, afterLock }) => ({ id, afterLock })),
    };
  }
  return url.endsWith('/statement') && answer.status === 'cancelled'
    ? { ...answer, scheduledMin: 0, remainingMin: 0, segments: [] }
    : answer;
}

/** Fields and columns may have been added since, but nothing else has gone or changed. */
export async function expectReleasedAnswers(
  server: TestServer,
  adminAccessToken: string,
) {
  const headers = { authorization: `Bearer ${adminAccessToken}` };
  const get = (url: string) => server.app.http.inject({ url, headers });
  const { json, csv, photoHashes } = version2.answers;
  for (const [url, answer] of Object.entries<object>(json)) {
    const expected = toTheCentimetre(asUpgraded(url, answer));
    // The live map's, which moves on whenever a shift is judged.
    delete expected.cursor;
    expect.soft((await get(url)).json(), url).toMatchObject(expected);
  }
  for (const [url, text] of Object.entries<string>(csv)) {
    const { body } = await get(url);
    expect.soft(records(body), url).toMatchObject(records(text));
  }
  for (const [url, hash] of Object.entries(photoHashes)) {
    const { rawPayload } = await get(url);
    expect(createHash('sha256').update(rawPayload).digest('hex')).toBe(hash);
  }
}
