import { agencyCalls } from '@guard/core/api/agency';
import type { CallInput } from '@guard/core/api/call';
import { memberCalls } from '@guard/core/api/members';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import type { AgencyChange } from '@guard/core/schemas/agency';
import type { Role } from '@guard/core/schemas/role';
import { HOUR, toIso } from '@guard/core/time/units';
import type { App } from '../app';
import { createAgency } from '../features/auth/createAgency';
import { createTestClient } from './testClient';

/** The centre of a sample post's 100 m circle. */
export const POST_CENTER = { lat: 14.5547, lng: 121.0244 };

type MemberFields = Partial<CallInput<typeof memberCalls.create>['body']>;
type PostFields = Partial<CallInput<typeof postCalls.create>['body']>;

let sequence = 0;

/** A signed-in member whose access token never runs out, however the clock moves. */
export async function signInAs(app: App, memberId: string) {
  const session = await app.openSession(memberId);
  const accessToken = () => app.accessTokenFor(session);
  return {
    ...createTestClient(app.http, accessToken),
    id: memberId,
    member: session.member,
    session,
    accessToken,
  };
}
export type TestMember = Awaited<ReturnType<typeof signInAs>>;

/** An agency with an admin, a commander and an HR officer, all signed in. */
export async function createTestAgency(app: App, settings?: AgencyChange) {
  const { database, clock } = app.api;
  const founding = {
    agencyName: `Sample Agency ${++sequence}`,
    fullName: 'Sample Admin',
    email: `admin${sequence}@example.com`,
  };
  const { agencyId, adminId } = await database.write(tx =>
    // A sample selfie shows no face.
    createAgency(tx, founding, clock.now(), { compareFaces: false }),
  );
  // A phone rings at random, so only the tests that ask for checks get any.
  await database.write(tx =>
    tx
      .updateTable('agencies')
      .set({ presenceChecks: 0 })
      .where('id', '=', agencyId)
      .execute(),
  );
  const admin = await signInAs(app, adminId);
  if (settings) {
    await admin.call(agencyCalls.update, { body: settings });
  }

  async function addMember(role: Role, fields: MemberFields = {}) {
    const number = ++sequence;
    const { id } = await admin.call(memberCalls.create, {
      body: {
        role,
        fullName: `Sample ${role} ${number}`,
        email: `${role}${number}@example.com`,
        ...(role === 'guard' && {
          employeeNo: `G-${number}`,
          hourlyRate: '86.88',
        }),
        ...fields,
      },
    });
    return signInAs(app, id);
  }

  const addPost = (fields: PostFields = {}) =>
    admin.call(postCalls.create, {
      body: {
        name: `Sample Post ${++sequence}`,
        client: 'Sample Client',
        type: 'mall',
        shape: 'circle',
        center: POST_CENTER,
        radiusM: 100,
        ...fields,
      } as CallInput<typeof postCalls.create>['body'],
    });

  /** Eight hours from now, unless told otherwise. */
  const addShift = ({
    guard,
    post,
    startAt = clock.now(),
    endAt = startAt + 8 * HOUR,
  }: {
    guard: { id: string };
    post: { id: string };
    startAt?: number;
    endAt?: number;
  }) =>
    admin.call(shiftCalls.create, {
      body: {
        memberId: guard.id,
        postId: post.id,
        startAt: toIso(startAt),
        endAt: toIso(endAt),
      },
    });

  return {
    id: agencyId,
    admin,
    commander: await addMember('commander'),
    hr: await addMember('hr'),
    addMember,
    addGuard: (fields?: MemberFields) => addMember('guard', fields),
    addPost,
    addShift,
  };
}
export type TestAgency = Awaited<ReturnType<typeof createTestAgency>>;
