import { SECOND } from '@guard/core/time/units';
import { expect, onTestFinished, test } from 'vitest';
import { watchChurn } from '../bench/app/churn/watchChurn';
import { cleanUp } from '../bench/harness/cleanUp';
import { testPhone } from '../server/testing/testPhone';
import { see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

test('the Live Map stands churn, scrolling and reconnects at 2,000 guards', async () => {
  onTestFinished(cleanUp);
  const seen = await watchChurn(2000, 16 * SECOND);
  expect(seen).toMatchObject({ errors: [], isCurrent: true, reconnects: 1 });
  expect(seen.left).toBeGreaterThan(0);
});

test('a screen that fails opens again by itself, and alerts go on meanwhile', async () => {
  const { site, server, agency, commander, guard, post } =
    await agencySiteForTest();
  const page = await site.open({ as: commander });
  await see(page, 'Nobody on duty');

  // Only the map's projection uses it.
  await page.evaluate(`{
    window.atanh = Math.atanh;
    Math.atanh = () => { throw new Error('Sample fault'); };
    null;
  }`);
  const shift = await agency.addShift({ guard, post });
  await see(page, 'This screen hit a problem');
  await testPhone(server, guard, shift).clockIn({ mocked: true });
  await see(page, /Mock location/i);
  await see(page, 'This screen hit a problem');

  await page.evaluate('void (Math.atanh = window.atanh)');
  await page.getByRole('button', { name: /, Not clocked in$/ }).waitFor();
  await seeNo(page, 'hit a problem');
  for (const error of site.pageErrors.splice(0)) {
    expect(error).toContain('Sample fault');
  }
});
