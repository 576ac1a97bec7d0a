import { memberCalls } from '@guard/core/api/members';
import { expect, test } from 'vitest';
import { sampleSelfie } from '../../demo/sampleSelfie';
import { shiftForTest } from '../../testing/shiftForTest';

test("a reference photo is uploaded, or adopted from that guard's own clock-in", async () => {
  const { agency, hr, commander, guard, phone } = await shiftForTest();
  const params = { id: guard.id };
  const shown = async () =>
    (await commander.call(memberCalls.referencePhoto, { params })).toString(
      'base64',
    );
  expect(
    (await commander.refused(memberCalls.referencePhoto, { params })).status,
  ).toBe(404);

  const photoBase64 = sampleSelfie();
  await hr.call(memberCalls.setReferencePhoto, {
    params,
    body: { photoBase64 },
  });
  expect(await shown()).toBe(photoBase64);

  const clockIn = phone.event('clock_in');
  await phone.sendEvent(clockIn);
  const body = { eventId: clockIn.id };
  const colleague = await agency.addGuard();
  expect(
    (
      await hr.refused(memberCalls.setReferencePhoto, {
        params: colleague,
        body,
      })
    ).status,
  ).toBe(404);
  await hr.call(memberCalls.setReferencePhoto, { params, body });
  expect(await shown()).toBe(clockIn.selfieBase64);
});

test.each([
  ['nothing', undefined, 422],
  ['text', 'aGVsbG8=', 422],
  ['a JPEG cut short', sampleSelfie().slice(0, 100), 422],
  ['more than 2 MB', `/9j/${'A'.repeat(2_900_000)}`, 413],
  ['far more', `/9j/${'A'.repeat(4_000_000)}`, 413],
])('%s is refused as a photo', async (_name, photoBase64, status) => {
  const { hr, guard } = await shiftForTest();
  const refusal = await hr.refused(memberCalls.setReferencePhoto, {
    params: guard,
    body: { photoBase64 },
  });
  expect(refusal.status).toBe(status);
});
