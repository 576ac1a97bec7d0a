import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { PAGE_MAX_ITEMS } from '@guard/core/schemas/fields';
import type { TestMember } from '../../server/testing/testAgency';

/** What the server made of a replayed shift. */
export async function resultOf(hr: TestMember, shiftId: string) {
  const params = { id: shiftId };
  const flags = await hr.call(flagCalls.list, {
    query: { shiftId, limit: PAGE_MAX_ITEMS },
  });
  return {
    flags: flags.items.filter(flag => !flag.withdrawn).reverse(),
    points: (await hr.call(evidenceCalls.trail, { params })).points,
    statement: await hr.call(timesheetCalls.statement, { params }),
  };
}
export type Replay = Awaited<ReturnType<typeof resultOf>>;
