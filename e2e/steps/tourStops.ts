import { dutyCalls } from '@guard/core/api/duty';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { PAGE_MAX_ITEMS } from '@guard/core/schemas/fields';
import type { Flag } from '@guard/core/schemas/flag';
import type { Role } from '@guard/core/schemas/role';
import type { TestClient } from '../../server/testing/testClient';

/** A screen's address, and sample data that it shows in either language. */
export type Stop = [
  name: string,
  path: string,
  shows?: string | RegExp,
  /** The button that opens each of its dialogs. */
  dialogs?: Record<string, RegExp>,
];

/** Every screen of a sample agency, each under a role that uses it. Some show `flag` and its guard. */
export async function tourStops(
  admin: TestClient,
  guard: TestClient,
  flag: Flag,
) {
  const { items: posts } = await admin.call(postCalls.list, {
    query: { limit: PAGE_MAX_ITEMS },
  });
  const anyPost = new RegExp(posts.map(post => post.name).join('|'));
  const [commander] = (
    await admin.call(memberCalls.list, { query: { role: 'commander' } })
  ).items;
  const shift = (await guard.call(dutyCalls.myShift)).shift!;
  const [running = shift] = (
    await admin.call(shiftCalls.list, {
      query: { status: 'active', from: shift.startAt, limit: 1 },
    })
  ).items;
  const period = (await admin.call(periodCalls.list)).items[0]!.previousId;
  const query = { period };
  const [ownLine] = (await guard.call(timesheetCalls.lines, { query })).items;
  const due = shift.status === 'active' ? 'clock_out' : 'clock_in';
  const member = `members/${flag.memberId}`;

  return {
    nobody: [
      ['sign-in', 'sign-in', 'Admin'],
      ['set-up', 'setup?token=sample'],
      ['invite', 'invite'],
      ['dead-invite', 'invite?token=sample', /expired/],
    ],
    guard: [
      ['home', 'home', shift.postName],
      ['my-timesheet', 'my-timesheet', '₱'],
      [
        'own-statement',
        `statements/${ownLine!.shiftId}`,
        '₱',
        { claim: /^Claim time you worked|ipinasok mo$/ },
      ],
      ['permissions', 'permissions'],
      ['unsent', 'unsent'],
      ['profile', 'profile', shift.memberName],
      ['privacy', 'privacy'],
      ['biometric-check', `check/${shift.id}/${due}`, /face in the outline|mukha/],
    ],
    commander: [
      ['live', 'live', anyPost],
      ['flags', 'flags', anyPost],
      ['watch', 'watch', /browser/],
      ['flag', `flags/${flag.id}`, flag.memberName],
      ['roster', 'roster', /\d\d:\d\d–/],
      ['fill-week', 'roster/fill', /Night guards|panggabi/],
      ['copy-weeks', 'roster/copy'],
      ['shift-form', `shift?shiftId=${shift.id}`, shift.memberName],
      [
        'running-shift',
        `shift?shiftId=${running.id}`,
        running.memberName,
        {
          relief: /reliever$/,
          vouch: /^(Vouch for time|Patotohanan)$/,
          extend: /^(Extend|Pahabain)/,
          'end-duty': /^(End|Tapusin ang) duty/,
        },
      ],
      ['client-packs', 'client-packs', posts[0]!.client],
      ['posts', 'posts', posts[0]!.name],
      ['post-form', `post?postId=${shift.postId}`],
    ],
    hr: [
      ['timesheets', `timesheets?periodId=${period}`, '₱'],
      [
        'groups',
        `periods/${period}/review`,
        '₱',
        { answer: /^(Accept|Tanggapin):/ },
      ],
      ['group', `periods/${period}/review?cause=breach`, /\d\d:\d\d/],
      ['review', `periods/${period}/review?show=unreviewed`, /\d\d:\d\d/],
      ['guard-lines', `periods/${period}/guards/${flag.memberId}`, '₱'],
      ['statement', `statements/${flag.shiftId}`, '₱'],
      ['holidays', 'holidays', '2027'],
      ['wage-areas', 'wage-areas', /minimum/, { 'wage-area': /wage area$/ }],
      [
        'guards',
        'guards',
        /SAMPLE-0|G-\d/,
        { 'invite-slips': /invite slips?$/i },
      ],
      ['import-guards', 'import-guards', 'Employee No'],
      ['confirm-faces', 'faces'],
      [
        'member',
        member,
        flag.memberName,
        { 'export-shifts': /^(Export shifts|I-export ang mga shift)/ },
      ],
      ['member-form', `member-form?memberId=${flag.memberId}`],
      ['reference-selfie', `${member}/selfie`],
      ['adopt-selfie', `${member}/clock-in-selfies`, /\d\d:\d\d/],
    ],
    admin: [
      ['more', 'more'],
      ['settings', 'settings'],
      ['agency-rules', 'settings/agency'],
      ['staff', 'settings/staff', commander!.fullName],
      ['audit', 'settings/audit', commander!.fullName],
      ['password', 'profile/password'],
    ],
  } satisfies Record<Role | 'nobody', Stop[]>;
}
