import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { agencyCalls } from '@guard/core/api/agency';
import { evidenceCalls } from '@guard/core/api/evidence';
import { faceCalls } from '@guard/core/api/faces';
import { memberCalls } from '@guard/core/api/members';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { beforeAll, expect, test } from 'vitest';
import { buildFacesIfNeeded } from '../../../scripts/setup/build.mjs';
import portraits from '../../demo/samplePortraits.json';
import { sampleSelfie } from '../../demo/sampleSelfie';
import { portraitOf } from '../../demo/simulatedGuard';
import { expectSameFromScratch } from '../../derived/testing/fromScratch';
import { asNewSelfie, drawFace, drawnSelfie } from '../../testing/drawnFaces';
import { photosByPerson } from '../../testing/photosByPerson';
import { agencyForTest, serverForTest } from '../../testing/serverForTest';
import {
  createSharedStorage,
  folderForTest,
} from '../../testing/sharedStorage';
import { watchShift } from '../../testing/shiftForTest';
import { OUTSIDE } from '../../testing/testPhone';
import type { TestServerOptions } from '../../testing/testServer';

beforeAll(buildFacesIfNeeded);

const own = (light?: number) => drawnSelfie('round', light);
const standIn = (light?: number) => drawnSelfie('narrow', light);

async function comparingAgency(options?: TestServerOptions) {
  const world = await agencyForTest(options, { compareFaces: true });
  const { server, agency, post, hr, commander } = world;

  /** An hour's shift that starts two hours on. */
  async function nextShift(guard = world.guard) {
    const startAt = server.clock.now() + 2 * HOUR;
    await server.advanceTo(startAt);
    const endAt = startAt + HOUR;
    const shift = await agency.addShift({ guard, post, startAt, endAt });
    const watched = watchShift(world, guard, shift);
    return {
      ...watched,
      faces: async (reader = commander) =>
        (await reader.call(faceCalls.ofShift, watched)).items,
      /** Such as "open" or "withdrawn". */
      faceFlags: async () =>
        (await watched.flags())
          .filter(flag => flag.kind === 'face_mismatch')
          .map(flag => (flag.withdrawn ? 'withdrawn' : flag.state)),
      async finish(selfieBase64: string) {
        await watched.phone.stay(startAt + MINUTE, endAt);
        await watched.phone.clockOut({ selfieBase64 });
        await server.app.compareFaces();
      },
    };
  }

  async function send(selfieBase64: string, guard = world.guard) {
    const shift = await nextShift(guard);
    const { id } = await shift.phone.clockIn({ selfieBase64 });
    const decide = (isGuard: boolean, by = hr, overrule?: boolean) =>
      by.call(faceCalls.decide, {
        body: { eventIds: [id], isGuard, overrule },
      });
    const face = async () => (await shift.faces())[0];
    return { ...shift, id, decide, face };
  }

  async function clockIn(selfieBase64: string, guard = world.guard) {
    const sent = await send(selfieBase64, guard);
    await server.app.compareFaces();
    return sent;
  }

  return {
    ...world,
    nextShift,
    send,
    clockIn,
    resultOf: async (selfieBase64: string, guard = world.guard) =>
      (await (await clockIn(selfieBase64, guard)).face()).result,
    enrol: (photoBase64: string, { id } = world.guard) =>
      hr.call(memberCalls.setReferencePhoto, {
        params: { id },
        body: { photoBase64 },
      }),
    sheet: async () => (await hr.call(faceCalls.provisional)).items,
    references: async () =>
      (await hr.call(faceCalls.references, { params: { id: world.guard.id } }))
        .items,
  };
}

test('each selfie gets its result after it is acknowledged, and a bad picture fails alone', async () => {
  const { server, agency, enrol, send } = await comparingAgency();
  await enrol(await own());
  const jpeg = await drawFace('round').jpeg().toBuffer();
  const frameAt = jpeg.indexOf('ffc0', 0, 'hex');
  const huge = Buffer.from(jpeg).fill(0xf0, frameAt + 5, frameAt + 9);
  const damaged = Buffer.from(jpeg).fill(9, frameAt + 10, frameAt + 19);
  const sideways = await drawFace('round')
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const grey = await drawFace('round').toColourspace('b-w').jpeg().toBuffer();
  const cases = [
    [asNewSelfie(huge), 'no_face'],
    [asNewSelfie(damaged), 'no_face'],
    [sampleSelfie(), 'no_face'],
    [await own(), 'same'],
    [await own(0.22), 'same'],
    [asNewSelfie(sideways), 'same'],
    [asNewSelfie(grey), 'same'],
    [await standIn(), 'someone_else'],
    [await standIn(0.02), 'too_dark'],
  ];
  const sent = [];
  for (const [selfie] of cases) {
    sent.push(await send(selfie));
  }
  const results = () =>
    Promise.all(sent.map(async each => (await each.face()).result));
  expect(await results()).toEqual(cases.map(() => null));

  await server.app.compareFaces();

  expect(await results()).toEqual(cases.map(([, result]) => result));
  expect(await Promise.all(sent.map(each => each.faceFlags()))).toEqual(
    cases.map(([, result]) => (result === 'same' ? [] : ['open'])),
  );
  await expectSameFromScratch(server, agency);
});

test('a stand-in marks the line and costs no minute, until staff find it to be the guard', async () => {
  const world = await comparingAgency();
  const { server, agency, guard, commander, hr, enrol, clockIn } = world;
  const colleague = await agency.addGuard({ fullName: 'Sample Colleague' });
  await enrol(await own());
  await enrol(await standIn(), colleague);
  await clockIn(await standIn(), colleague);
  const shift = await clockIn(await standIn());
  await shift.finish(await own());

  expect(await shift.faces()).toMatchObject([
    { result: 'someone_else', resembles: { fullName: 'Sample Colleague' } },
    { result: 'same', resembles: null },
  ]);
  expect((await shift.faces(guard))[0].resembles).toBeNull();
  const { line } = await shift.statement();
  const toReview = async () =>
    (
      await hr.call(timesheetCalls.review, { query: { period: line.periodId } })
    ).items.filter(each => each.id === line.id);
  expect(await toReview()).toMatchObject([
    { marks: ['face_mismatch'], paidMin: 60, stakeMin: 60 },
  ]);
  const later = await clockIn(await standIn());

  await hr.call(timesheetCalls.setReviewed, {
    body: { lines: [{ id: line.id }] },
  });
  await shift.decide(true, commander);
  await server.app.compareFaces();
  expect(await shift.faceFlags()).toEqual(['resolved']);
  expect(await later.faceFlags()).toEqual(['withdrawn']);
  expect((await shift.statement()).line).toMatchObject({
    marks: [],
    needsReview: false,
  });
  expect(await world.references()).toMatchObject([
    { eventId: null },
    { eventId: shift.id },
  ]);
  await expectSameFromScratch(server, agency);

  // HR has not seen the commander's decision, and then has.
  expect(await shift.decide(false)).toEqual({ changedIds: [shift.id] });
  expect(await shift.decide(false, hr, true)).toEqual({ changedIds: [] });
  await server.app.compareFaces();
  expect(await shift.faceFlags()).toEqual(['open']);
  expect(await later.faceFlags()).toEqual(['withdrawn', 'open']);
  expect(await toReview()).toHaveLength(1);
  expect(await world.references()).toHaveLength(1);
  await expectSameFromScratch(server, agency);
});

test('the first clear selfie is a provisional reference until HR confirms it', async () => {
  const world = await comparingAgency();
  const { guard, hr, commander, clockIn, sheet, references } = world;
  const dark = await clockIn(await own(0.2));
  await dark.decide(true);
  expect(await dark.faceFlags()).toEqual(['resolved']);
  expect(await references()).toEqual([]);

  const selfie = await own();
  const first = await world.send(selfie);
  expect(await (await clockIn(await standIn())).face()).toMatchObject({
    result: 'someone_else',
    provisional: true,
  });
  expect(await sheet()).toMatchObject([{ eventId: first.id, mismatches: 1 }]);
  const shown = await hr.call(memberCalls.referencePhoto, {
    params: { id: guard.id },
  });
  expect(shown.toString('base64')).toBe(selfie);

  await expect(first.decide(true, commander)).rejects.toThrow('403');
  await first.decide(true);
  expect(await sheet()).toEqual([]);

  const more = [];
  for (let count = 0; count < 4; count++) {
    more.push(await world.send(await own()));
    await more[count].decide(true);
  }
  expect((await references()).map(each => each.eventId)).toEqual(
    [first, ...more.slice(1)].map(each => each.id),
  );
});

test.each(['rejects it', 'enrols a photo'])(
  'when a stand-in came first and HR %s, the flags change sides',
  async act => {
    const { server, agency, clockIn, enrol, sheet } = await comparingAgency();
    const first = await clockIn(await standIn());
    const second = await clockIn(await standIn());
    const honest = await clockIn(await own());

    if (act === 'rejects it') {
      await first.decide(false);
      expect(await second.faceFlags()).toEqual(['open']);
      await (await clockIn(await own())).decide(true);
    } else {
      await enrol(await own());
    }
    await server.app.compareFaces();

    expect(await first.faceFlags()).toEqual(['open']);
    expect(await second.faceFlags()).toEqual(['open']);
    expect(await honest.faceFlags()).toEqual(['withdrawn']);
    expect(await sheet()).toEqual([]);
    await expectSameFromScratch(server, agency);
  },
);

test("nobody is flagged for HR's unusable photo or a colleague's attempt, only for their own", async () => {
  const world = await comparingAgency();
  const { server, agency, guard, enrol, resultOf, references } = world;
  await enrol(sampleSelfie());
  expect(await resultOf(await own())).toBe('same');
  expect(await references()).toMatchObject([
    { unusable: true },
    { unusable: false, provisional: true },
  ]);

  const shift = await world.nextShift();
  for (const [sender, flags] of [
    [await agency.addGuard(), []],
    [guard, ['open']],
  ]) {
    await sender.refused(evidenceCalls.sendEvent, {
      body: shift.phone.event('clock_in', {
        ...OUTSIDE,
        queuedOffline: true,
        selfieBase64: sampleSelfie(),
      }),
    });
    await server.app.compareFaces();
    expect(await shift.faceFlags()).toEqual(flags);
  }
});

test('the answer to a presence check is compared too', async () => {
  const { server, clockIn } = await comparingAgency();
  const { phone, flags } = await clockIn(await own());
  await server.advance(5 * MINUTE);
  const { at } = await phone.sendEvent(
    phone.event('presence', { selfieBase64: await standIn() }),
  );
  await server.app.compareFaces();
  expect(await flags()).toMatchObject([
    { kind: 'face_mismatch', openedAt: at, closedAt: at },
  ]);
});

test('switching off erases the templates, and selfies of that time are never compared', async () => {
  const { server, admin, enrol, send, resultOf } = await comparingAgency();
  const compare = (compareFaces: boolean) =>
    admin.call(agencyCalls.update, { body: { compareFaces } });
  await enrol(await own());
  await resultOf(await own());
  const waiting = await send(await standIn());

  await compare(false);
  await admin.call(agencyCalls.update, { body: { name: 'Renamed' } });
  const meanwhile = await send(await standIn());
  expect(
    await server.database.read
      .selectFrom('faceReferences')
      .select('template')
      .execute(),
  ).toEqual([{ template: null }]);

  await compare(true);
  expect(await resultOf(await standIn())).toBe('someone_else');
  expect([await waiting.faces(), await meanwhile.faces()]).toEqual([[], []]);
});

/** A thread that ends at every picture. */
async function failingFacesDir() {
  const folder = await folderForTest();
  await writeFile(
    join(folder, 'worker.mjs'),
    `import { parentPort } from 'node:worker_threads';
     parentPort.on('message', () => { throw new Error('Out of memory'); });
     parentPort.postMessage('ready');`,
  );
  return folder;
}

test('work that one server left is done once by the others', async () => {
  const storage = await createSharedStorage();
  const { server, send, sheet } = await comparingAgency({
    ...(await storage.serverOptions()),
    facesDir: await failingFacesDir(),
  });
  const sent = [await send(await own()), await send(await standIn())];
  await expect(server.app.compareFaces()).rejects.toThrow('Out of memory');

  // Their clocks differ by more than a lease, so each takes the other's selfie too.
  const others = [];
  for (const ahead of [10 * SECOND, 20 * SECOND]) {
    const now = server.clock.now() + ahead;
    others.push(
      await serverForTest({ ...(await storage.serverOptions()), now }),
    );
  }
  await Promise.all(others.map(other => other.app.compareFaces()));

  expect(await sheet()).toMatchObject([{ eventId: sent[0].id }]);
  expect(await sent[0].faceFlags()).toEqual([]);
  expect(await sent[1].faceFlags()).toEqual(['open']);
});

test('a picture that ends its thread every time is given up on', async () => {
  const { server, send } = await comparingAgency({
    facesDir: await failingFacesDir(),
  });
  const sent = await send(await own());
  for (let tries = 0; tries < 6; tries++) {
    await expect(server.app.compareFaces()).rejects.toThrow('Out of memory');
    await server.advance(10 * SECOND);
  }
  await server.app.compareFaces();
  expect((await sent.face()).result).toBe('no_face');
});

test("each of the demo's portraits passes", async () => {
  const { agency, resultOf } = await comparingAgency();
  for (const index of portraits.keys()) {
    const guard = await agency.addGuard();
    expect(await resultOf(portraitOf(index), guard)).toBe('same');
  }
});

test.runIf(process.env.FACES_DIR)(
  'photos of real people in FACES_DIR match their own and no other',
  async () => {
    const { agency, enrol, resultOf } = await comparingAgency();
    const people = photosByPerson(process.env.FACES_DIR).slice(0, 3);
    const selfieOf = (file: string) => asNewSelfie(readFileSync(file));
    expect(people.length).toBeGreaterThan(1);
    for (const person of people) {
      const guard = await agency.addGuard();
      await enrol(selfieOf(person.photos[0]), guard);
      for (const other of people) {
        expect(await resultOf(selfieOf(other.photos[1]), guard)).toBe(
          other === person ? 'same' : 'someone_else',
        );
      }
    }
  },
);
