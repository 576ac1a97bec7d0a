import { faceCalls } from '@guard/core/api/faces';
import { flagCalls } from '@guard/core/api/flags';
import { memberCalls } from '@guard/core/api/members';
import { MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { drawnSelfie, type DrawnFace } from '../server/testing/drawnFaces';
import { testPhone } from '../server/testing/testPhone';
import {
  clockIn,
  clockOut,
  finishFirstRun,
  setSwitch,
} from './steps/guardPhone';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

test('HR sees a stand-in on the flag, decides on it, and confirms first selfies on the contact sheet', async () => {
  const { site, server, agency, hr, post } = await agencySiteForTest(
    {},
    { compareFaces: true },
  );
  async function work(fullName: string, face: DrawnFace, enrolled?: DrawnFace) {
    const guard = await agency.addGuard({ fullName });
    if (enrolled) {
      await hr.call(memberCalls.setReferencePhoto, {
        params: { id: guard.id },
        body: { photoBase64: await drawnSelfie(enrolled) },
      });
    }
    const shift = await agency.addShift({ guard, post });
    const selfieBase64 = await drawnSelfie(face);
    await testPhone(server, guard, shift).clockIn({ selfieBase64 });
  }
  await work('Sample Ana', 'narrow', 'narrow');
  await work('Sample Ben', 'narrow', 'round');
  await work('Sample Cora', 'round');
  await work('Sample Dan', 'narrow');
  await server.app.compareFaces();
  const [flag] = (
    await hr.call(flagCalls.list, { query: { kind: 'face_mismatch' } })
  ).items;

  const page = await site.open({
    as: hr,
    size: 'phone',
    path: `flags/${flag.id}`,
  });
  await see(page, 'Seems to be someone else');
  await see(page, 'Reference: Sample Ben');
  await see(page, 'Looks like Sample Ana');
  await press(page, 'This is the guard');
  await see(page, 'Is this Sample Ben?');
  await press(page, 'This is the guard');
  await see(page, `Resolved by ${hr.member.fullName}`);

  await page.goto(`${site.url}/app/guards`);
  await press(page, 'Confirm faces');
  await press(page, 'Tick all');
  await page
    .getByRole('group', { name: 'Sample Dan' })
    .getByRole('button', { name: 'Not the guard' })
    .click();
  await see(page, 'Is this someone other than Sample Dan?');
  await press(page, 'Not the guard');
  await seeNo(page, 'Is this someone other');
  await press(page, 'Confirm (1)');
  await see(page, 'No faces to confirm');

  await page.goto(`${site.url}/app/members/${flag.memberId}`);
  await press(page, 'Not the guard');
  await see(page, 'Is this someone other than Sample Ben?');
  await press(page, 'Not the guard');
  await seeNo(page, 'Selfies used as references');
});

test("the simulated phone's drawn selfie passes, and its webcam's picture is compared", async () => {
  const { site, server, agency, hr, guard, post } = await agencySiteForTest(
    {},
    { compareFaces: true },
  );
  const { id } = await agency.addShift({ guard, post });
  const page = await site.open({ as: guard });
  await finishFirstRun(page);
  await clockIn(page);
  await site.pass(MINUTE / 4);
  // Chromium's stand-in for a webcam shows a test pattern.
  await setSwitch(page, 'Use my webcam', true);
  await clockOut(page);

  await server.app.compareFaces();
  const { items } = await hr.call(faceCalls.ofShift, { params: { id } });
  expect(items.map(face => face.result)).toEqual(['same', 'no_face']);
});
