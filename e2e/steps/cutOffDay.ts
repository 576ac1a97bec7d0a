import { claimCalls } from '@guard/core/api/claims';
import { toIso } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { CUT_OFF_EVE, workLastShift } from '../../server/testing/lastShift';
import type { TestMember } from '../../server/testing/testAgency';
import { manila } from '../../server/testing/testServer';
import { siteForTest } from '../support/site';

/** On the day of the period's last shift. */
export const at = (time: string) => manila(`2027-01-15 ${time}`);

export async function cutOffDay() {
  const site = await siteForTest({ now: CUT_OFF_EVE, demo: false });
  const agency = await site.server.createAgency();
  const day = await workLastShift(site.server, agency);
  return {
    ...day,
    site,
    agency,
    openAsHr: (path: string) => site.open({ as: agency.hr, path }),
    groupsPath: `periods/${day.period.id}/review`,
    reviewPath: `periods/${day.period.id}/review?show=unreviewed`,
  };
}

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });

export function claim(
  by: TestMember,
  shift: { id: string },
  times: string,
  reason: string,
) {
  const [from = '', to = ''] = times.split('–').map(time => toIso(at(time)));
  return by.call(claimCalls.create, {
    params: { id: shift.id },
    body: { kind: 'on_post', from, to, reason },
  });
}
