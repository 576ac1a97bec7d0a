import { demoCalls } from '@guard/core/api/demo';
import { dutyCalls } from '@guard/core/api/duty';
import { flagCalls } from '@guard/core/api/flags';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { Role } from '@guard/core/schemas/role';
import type { TestServer } from '../../server/testing/testServer';

/** A screen's address, and sample data that it shows in either language. */
export type Stop = [name: string, path: string, shows?: string | RegExp];

/** Every screen of the seeded demo, each under a role that uses it. */
export async function tourStops(server: TestServer) {
  const as = async (role: Role) => {
    const body = { role };
    const session = await server.client().call(demoCalls.signIn, { body });
    return server.client(session.accessToken);
  };
  const [admin, guard] = [await as('admin'), await as('guard')];
  const shift = (await guard.call(dutyCalls.myShift)).shift!;
  const period = (await admin.call(periodCalls.list)).items[0]!.previousId;
  const query = { period };
  const [ownLine] = (await guard.call(timesheetCalls.lines, { query })).items;
  const flags = await admin.call(flagCalls.list, {
    query: { kind: 'aor_breach' },
  });
  const flag = flags.items.at(-1)!;
  const member = `members/${flag.memberId}`;

  return {
    nobody: [
      ['sign-in', 'sign-in', 'Admin'],
      ['set-up', 'setup?token=sample'],
      ['invite', 'invite'],
    ],
    guard: [
      ['home', 'home', shift.postName],
      ['my-timesheet', 'my-timesheet', '₱'],
      ['own-statement', `statements/${ownLine!.shiftId}`, '₱'],
      ['permissions', 'permissions'],
      ['unsent', 'unsent'],
      ['profile', 'profile', 'Sample Guard'],
      ['privacy', 'privacy'],
      ['biometric-check', `check/${shift.id}/clock_in`, /your face in|mukha/],
    ],
    commander: [
      ['live', 'live', /Branch|Mall|Depot|Village|Site/],
      ['flags', 'flags', /Branch|Mall|Depot|Village|Site/],
      ['flag', `flags/${flag.id}`, flag.memberName],
      ['roster', 'roster', /\d\d:\d\d–/],
      ['shift-form', `shift?shiftId=${shift.id}`, shift.memberName],
      ['posts', 'posts', 'Ayala Avenue Branch'],
      ['post-form', `post?postId=${shift.postId}`],
    ],
    hr: [
      ['timesheets', `timesheets?periodId=${period}`, '₱'],
      ['review', `periods/${period}/review`, /\d\d:\d\d/],
      ['guard-lines', `periods/${period}/guards/${flag.memberId}`, '₱'],
      ['statement', `statements/${flag.shiftId}`, '₱'],
      ['holidays', 'holidays', '2027'],
      ['guards', 'guards', 'SAMPLE-0'],
      ['member', member, flag.memberName],
      ['member-form', `member-form?memberId=${flag.memberId}`],
      ['reference-selfie', `${member}/selfie`],
      ['adopt-selfie', `${member}/clock-in-selfies`, /\d\d:\d\d/],
    ],
    admin: [
      ['more', 'more'],
      ['settings', 'settings'],
      ['agency-rules', 'settings/agency'],
      ['staff', 'settings/staff', 'Sample Commander'],
      ['audit', 'settings/audit', 'Sample Commander'],
      ['password', 'profile/password'],
    ],
  } satisfies Record<Role | 'nobody', Stop[]>;
}
