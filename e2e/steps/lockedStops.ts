import { claimCalls } from '@guard/core/api/claims';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { TestClient } from '../../server/testing/testClient';
import type { Stop } from './tourStops';

/** Locks the last period with a claim to decide and a difference to settle, and lists the screens that show them. */
export async function lockedStops(admin: TestClient): Promise<Stop[]> {
  const period = (await admin.call(periodCalls.list)).items[0]!.previousId;
  const { items } = await admin.call(timesheetCalls.review, {
    query: { period },
  });
  const lines = items.filter(line => line.paidMin < line.scheduledMin);
  const [accepted, waiting] = [lines[0]!, lines[1]!];
  await admin.call(claimCalls.createForShifts, {
    body: {
      shiftIds: [accepted.shiftId, waiting.shiftId],
      kind: 'on_post',
      reason: 'Sample claim',
    },
  });
  await admin.call(periodCalls.lock, { params: { id: period } });
  await admin.call(claimCalls.decide, {
    body: { lines: [{ id: accepted.id }], accept: true, reason: 'Sample' },
  });

  return [
    ['unsettled', 'timesheets', '+₱'],
    [
      'after-lock',
      `periods/${period}/review`,
      'Sample claim',
      { accept: /^(Accept|Tanggapin):/ },
    ],
    [
      'differences',
      `periods/${period}/differences`,
      accepted.fullName,
      { settle: /^(Settle all|Ayusin lahat)$/ },
    ],
    [
      'locked-statement',
      `statements/${accepted.shiftId}`,
      'Sample claim',
      { 'take-back': /^(Take decision back|Bawiin ang pasya)$/ },
    ],
  ];
}
