import { memberCalls } from '@guard/core/api/members';
import { expect, test } from 'vitest';
import { press, see } from './support/see';
import { agencySiteForTest } from './support/site';

test("outside the demo a browser's selfie comes from the webcam, within 60 KB", async () => {
  const { site, hr, guard } = await agencySiteForTest({ demo: false });
  const page = await site.open({ as: hr, path: `members/${guard.id}/selfie` });
  await page.locator('video').waitFor();

  await press(page, 'Take selfie');
  await press(page, 'Use this selfie');

  await see(page, 'Reference selfie saved');
  const photo = await hr.call(memberCalls.referencePhoto, {
    params: { id: guard.id },
  });
  expect(photo.length).toBeGreaterThan(2_000);
  expect(photo.length).toBeLessThanOrEqual(60_000);
});
