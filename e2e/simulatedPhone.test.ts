import { evidenceCalls } from '@guard/core/api/evidence';
import { MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import {
  clockIn,
  finishFirstRun,
  setSwitch,
  walkOutside,
} from './steps/guardPhone';
import { see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

test("the simulated phone's airplane mode cuts every call, outlasts a reload, and ends with an upload", async () => {
  const { site, agency, admin, guard, post } = await agencySiteForTest();
  const shift = await agency.addShift({ guard, post });
  const page = await site.open({ as: guard, size: 'phone' });
  await finishFirstRun(page);
  await site.waitForIdle();
  await setSwitch(page, 'Airplane mode', true);
  const calls: string[] = [];
  page.on('request', request => {
    if (request.resourceType() === 'xhr') {
      calls.push(new URL(request.url()).pathname);
    }
  });

  await clockIn(page);
  await page.reload();
  await see(page, 'On duty');
  await site.pass(2 * MINUTE);
  await walkOutside(page);
  await see(page, 'Outside AOR');
  // The page asks this before it knows that it has a simulated phone.
  expect(calls).toEqual(['/health']);

  await setSwitch(page, 'Airplane mode', false);

  await seeNo(page, 'unsent');
  const { points } = await admin.call(evidenceCalls.trail, {
    params: { id: shift.id },
    query: {},
  });
  expect(points[0]?.source).toBe('clock_in');
  expect(points.at(-1)?.verdict).toBe('outside');
});
