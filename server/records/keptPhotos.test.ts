import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { evidenceCalls } from '@guard/core/api/evidence';
import { memberCalls } from '@guard/core/api/members';
import { DAY, MINUTE } from '@guard/core/time/units';
import { expect, test, vi } from 'vitest';
import { createSharedStorage } from '../testing/sharedStorage';
import { at, shiftForTest } from '../testing/shiftForTest';
import { OUTSIDE } from '../testing/testPhone';
import { PHOTO_COLUMNS, writeWithPhoto } from './keptPhotos';

async function photosForTest() {
  const storage = await createSharedStorage();
  const stores = await storage.serverOptions();
  const world = await shiftForTest({ ...stores, log: { write() {} } });
  const folder = join(storage.dataDir, 'photos');
  return {
    ...world,
    stores,
    folder,
    /** Photos, drafts and marks alike. */
    files: async () =>
      (await readdir(folder, { recursive: true, withFileTypes: true }))
        .filter(entry => entry.isFile())
        .map(entry => join(entry.parentPath, entry.name)),
    send: async (body: object) =>
      (await world.guard.send(evidenceCalls.sendEvent, { body })).statusCode,
    newPhoto: () => world.phone.event('clock_in').selfieBase64,
  };
}

test("an attempt's id sent against another shift stores no photo", async () => {
  const { agency, guard, post, phone, stores, send, files, newPhoto } =
    await photosForTest();
  const other = await agency.addShift({
    guard,
    post,
    startAt: at('06:00') + DAY,
  });
  const attempt = phone.event('clock_in', { ...OUTSIDE, queuedOffline: true });
  const save = vi.spyOn(stores.photos, 'save');
  for (const shiftId of [attempt.shiftId, other.id, other.id]) {
    expect(await send({ ...attempt, shiftId, selfieBase64: newPhoto() })).toBe(
      422,
    );
  }
  expect(save).toHaveBeenCalledOnce();
  expect(await files()).toHaveLength(1);
});

test('of clock-ins sent at once, only the one that counts leaves a photo', async () => {
  const { phone, send, files } = await photosForTest();
  const statuses = await Promise.all(
    Array.from({ length: 8 }, () => send(phone.event('clock_in'))),
  );
  expect(statuses.sort()).toEqual([201, ...Array(7).fill(422)]);
  expect(await files()).toHaveLength(1);
});

test('a write that fails leaves no photo', async () => {
  const { phone, stores, send, files } = await photosForTest();
  vi.spyOn(stores.database, 'write').mockRejectedValueOnce(new Error());
  expect(await send(phone.event('clock_in'))).toBe(500);
  expect(await files()).toEqual([]);
});

test('a refused request never takes the photo of one that is about to commit', async () => {
  const { guard, phone, stores } = await photosForTest();
  const { save } = stores.photos;
  vi.spyOn(stores.photos, 'save').mockImplementationOnce(async jpeg => {
    const path = await save(jpeg);
    await writeWithPhoto(stores, jpeg, async () => {});
    return path;
  });
  const event = phone.event('clock_in');
  const { id } = await phone.sendEvent(event);
  const selfie = await guard.call(evidenceCalls.selfie, { params: { id } });
  expect(selfie.toString('base64')).toBe(event.selfieBase64);
});

test("a replaced reference photo goes, unless it is an event's selfie", async () => {
  const { hr, guard, phone, files, newPhoto } = await photosForTest();
  const { id } = await phone.clockIn();
  const counts = [];
  for (const body of [
    { photoBase64: newPhoto() },
    { photoBase64: newPhoto() },
    { eventId: id },
    { photoBase64: newPhoto() },
  ]) {
    const params = { id: guard.id };
    await hr.call(memberCalls.setReferencePhoto, { params, body });
    await hr.call(memberCalls.setReferencePhoto, { params, body });
    await hr.call(memberCalls.referencePhoto, { params });
    counts.push((await files()).length);
  }
  expect(counts).toEqual([2, 2, 1, 2]);
  await guard.call(evidenceCalls.selfie, { params: { id } });
});

test('what a crash left is swept, but no named photo and none still on its way', async () => {
  const { server, phone, stores, folder, files } = await photosForTest();
  const event = phone.event('clock_in');
  await phone.sendEvent(event);
  const named = await stores.photos.save(
    Buffer.from(event.selfieBase64, 'base64'),
  );
  const unnamed = await stores.photos.save(Buffer.from('never committed'));
  await writeFile(join(folder, `${unnamed}.${randomUUID()}.draft`), 'half');
  await server.advance(MINUTE);
  expect(await files()).toHaveLength(5);

  for (const file of await files()) {
    await utimes(file, 0, 0);
  }
  await server.advance(MINUTE);
  expect(await files()).toEqual([join(folder, named)]);
});

test('every column that names a photo keeps it from being removed', async () => {
  const database = await (await createSharedStorage({ embedded: true })).open();
  const tables = await database.write(tx => tx.introspection.getTables());
  const pathColumns = tables.flatMap(table =>
    table.columns
      .filter(column => column.name.endsWith('Path'))
      .map(column => [table.name, column.name]),
  );
  expect(pathColumns.sort()).toEqual([...PHOTO_COLUMNS].sort());
});
