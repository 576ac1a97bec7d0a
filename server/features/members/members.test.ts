import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, HOUR } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { tokenOf } from '../../testing/linkToken';
import { agencyForTest } from '../../testing/serverForTest';
import { testPhone } from '../../testing/testPhone';

const sampleGuard = {
  role: 'guard',
  fullName: 'José Peña',
  email: 'jose@example.com',
  employeeNo: 'Sg-001',
  hourlyRate: '86.88',
} as const;

describe('adding a member', () => {
  test('takes input as people type it', async () => {
    const { hr } = await agencyForTest();
    const body = {
      ...sampleGuard,
      fullName: ' José  Peña ',
      email: ' Jose@Example.com',
      employeeNo: ' Sg-001 ',
      hourlyRate: '₱1,086.50',
      restDay: 7,
    };
    expect(await hr.call(memberCalls.create, { body })).toMatchObject({
      ...sampleGuard,
      hourlyRate: '1086.50',
      restDay: 7,
      active: true,
      hasPassword: false,
    });
  });

  test.each([
    ['employeeNo', ' '],
    ['employeeNo', undefined],
    ['hourlyRate', undefined],
    ['hourlyRate', '86,88'],
    ['hourlyRate', '0'],
    ['hourlyRate', '-5'],
    ['restDay', 8],
    ['email', 'jose'],
  ])('refuses a guard whose %s is %j', async (field, value) => {
    const { hr } = await agencyForTest();
    const body = { ...sampleGuard, [field]: value };
    expect(await hr.refused(memberCalls.create, { body })).toMatchObject({
      status: 422,
      field,
    });
  });

  test('an employee number is unique in its agency, and an e-mail everywhere', async () => {
    const { server, hr, guard } = await agencyForTest();
    const other = await server.createAgency();
    await hr.call(memberCalls.create, { body: sampleGuard });
    const sameNumber = {
      ...sampleGuard,
      email: 'b@example.com',
      employeeNo: ' SG-001',
    };
    const taken = {
      status: 422,
      field: 'employeeNo',
      message: 'That employee number belongs to José Peña.',
    };

    expect(
      await hr.refused(memberCalls.create, { body: sameNumber }),
    ).toMatchObject(taken);
    expect(
      await hr.refused(memberCalls.update, {
        params: { id: guard.id },
        body: { employeeNo: 'sg-001' },
      }),
    ).toMatchObject(taken);
    await other.hr.call(memberCalls.create, { body: sameNumber });
    expect(
      await other.hr.refused(memberCalls.create, {
        body: { ...sampleGuard, email: 'JOSE@example.com', employeeNo: '2' },
      }),
    ).toMatchObject({ status: 422, field: 'email' });
  });
});

describe('the list', () => {
  test('is searched by words, ignoring case and accents, with no wildcards', async () => {
    const { agency, hr } = await agencyForTest();
    await agency.addGuard(sampleGuard);
    await agency.addGuard({ fullName: 'Ana 100% Cruz!' });
    const namesFor = async (search: string) =>
      (await hr.call(memberCalls.list, { query: { search } })).items.map(
        member => member.fullName,
      );

    expect(await namesFor('PENA, jose')).toEqual(['José Peña']);
    expect(await namesFor('sg-001')).toEqual(['José Peña']);
    expect(await namesFor('%')).toEqual(['Ana 100% Cruz!']);
    expect(await namesFor('!')).toEqual(['Ana 100% Cruz!']);
    expect(await namesFor('_')).toEqual([]);
  });

  test('is filtered and paged by name, with no one missed or repeated', async () => {
    const { agency, hr, guard } = await agencyForTest();
    const names = [
      'ábel',
      'Ben',
      'Ben',
      'Ben',
      'carlo',
      '漢'.repeat(120),
      '漢'.repeat(120),
    ];
    for (const fullName of names.toReversed()) {
      await agency.addGuard({ fullName });
    }
    await hr.call(memberCalls.deactivate, { params: { id: guard.id } });

    const listed = [];
    let cursor: string | undefined;
    do {
      const page = await hr.call(memberCalls.list, {
        query: { role: 'guard', active: true, limit: 2, cursor },
      });
      listed.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(listed.map(member => member.fullName)).toEqual(names);
    expect(new Set(listed.map(member => member.id)).size).toBe(names.length);
    expect(
      (await hr.call(memberCalls.list, { query: { role: 'staff' } })).items,
    ).toHaveLength(3);
  });

  test('shows a commander no pay fields', async () => {
    const { commander, guard } = await agencyForTest();
    const { items } = await commander.call(memberCalls.list);
    const one = await commander.call(memberCalls.get, {
      params: { id: guard.id },
    });
    expect(JSON.stringify([items, one])).not.toMatch(
      /hourlyRate|restDay|86\.88/,
    );
  });
});

describe('roles', () => {
  test('HR cannot reach a staff account by invite, e-mail or role change', async () => {
    const { admin, hr, guard } = await agencyForTest();
    const theAdmin = { params: { id: admin.id } };
    const promotion = { role: 'admin' };
    const refusals = [
      await hr.refused(memberCalls.invite, theAdmin),
      await hr.refused(memberCalls.deactivate, theAdmin),
      await hr.refused(memberCalls.update, {
        ...theAdmin,
        body: { email: 'hr@example.org' },
      }),
      await hr.refused(memberCalls.update, {
        ...theAdmin,
        body: { role: 'guard' },
      }),
      await hr.refused(memberCalls.update, {
        params: { id: hr.id },
        body: promotion,
      }),
      await hr.refused(memberCalls.update, {
        params: { id: guard.id },
        body: promotion,
      }),
      await hr.refused(memberCalls.create, {
        body: { ...sampleGuard, ...promotion },
      }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual(Array(7).fill(403));
  });

  test("HR's invite for a guard dies when the guard is promoted", async () => {
    const { server, admin, hr, guard } = await agencyForTest();
    const params = { id: guard.id };
    const { link } = await hr.call(memberCalls.invite, { params });
    await admin.call(memberCalls.update, { params, body: { role: 'admin' } });
    const body = { token: tokenOf(link), password: 'a long password' };
    expect(
      (await server.client().refused(authCalls.acceptInvite, { body })).code,
    ).toBe('dead_link');
  });

  test('a role change holds from the next request', async () => {
    const { admin, commander, post } = await agencyForTest();
    await admin.call(memberCalls.update, {
      params: { id: commander.id },
      body: { role: 'hr' },
    });
    expect(
      (
        await commander.refused(postCalls.deactivate, {
          params: { id: post.id },
        })
      ).status,
    ).toBe(403);
  });

  test('staff become a guard only with an employee number and a rate', async () => {
    const { admin, commander } = await agencyForTest();
    const params = { id: commander.id };
    const body = { role: 'guard', employeeNo: '7' } as const;
    expect(
      (
        await admin.refused(memberCalls.update, {
          params,
          body: { role: 'guard' },
        })
      ).field,
    ).toBe('employeeNo');
    expect(
      (await admin.refused(memberCalls.update, { params, body })).field,
    ).toBe('hourlyRate');
    expect((await commander.call(authCalls.me)).role).toBe('commander');
    await admin.call(memberCalls.update, {
      params,
      body: { ...body, hourlyRate: 90 },
    });
    expect((await admin.call(memberCalls.payTerms, { params })).items).toEqual([
      {
        effectiveFrom: null,
        hourlyRate: '90.00',
        restDay: null,
        steps: ['hourlyRate', 'restDay'],
      },
    ]);
  });

  test('the last admin stays, even when two step down at once', async () => {
    const { agency, admin } = await agencyForTest();
    expect(
      (
        await admin.refused(memberCalls.deactivate, {
          params: { id: admin.id },
        })
      ).code,
    ).toBe('last_admin');
    const second = await agency.addMember('admin');
    const replies = await Promise.all(
      [admin, second].map(self =>
        self.send(memberCalls.update, {
          params: { id: self.id },
          body: { role: 'hr' },
        }),
      ),
    );
    expect(replies.map(reply => reply.statusCode).sort()).toEqual([200, 422]);
  });
});

test("a guard's role cannot change while they are on duty", async () => {
  const { server, agency, admin, guard, post } = await agencyForTest();
  const phone = testPhone(
    server,
    guard,
    await agency.addShift({ guard, post }),
  );
  await agency.addShift({ guard, post, startAt: server.clock.now() + DAY });
  const promotion = {
    params: { id: guard.id },
    body: { role: 'commander' as const },
  };
  const statuses = async () =>
    (await admin.call(shiftCalls.list)).items.map(shift => shift.status);

  await phone.clockIn();
  expect(await admin.refused(memberCalls.update, promotion)).toMatchObject({
    code: 'on_duty',
    field: 'role',
  });
  expect(await statuses()).toEqual(['active', 'scheduled']);

  await server.advance(HOUR);
  await phone.clockOut();
  await admin.call(memberCalls.update, promotion);
  expect(await statuses()).toEqual(['completed', 'cancelled']);
});

test('deactivating ends sign-ins and cancels future shifts, and can be undone', async () => {
  const { server, agency, hr, guard, post } = await agencyForTest();
  const params = { id: guard.id };
  const credentials = {
    email: guard.member.email,
    password: 'a long password',
  };
  await server.setPassword(guard.id, credentials.password);
  for (const days of [0, 1, 2]) {
    await agency.addShift({
      guard,
      post,
      startAt: server.clock.now() + days * DAY,
    });
  }
  expect(await hr.call(memberCalls.deactivationEffect, { params })).toEqual({
    futureShifts: 2,
    onDuty: false,
    startedShift: expect.objectContaining({
      postName: post.name,
      clockInAt: null,
    }),
  });

  await hr.call(memberCalls.deactivate, { params });
  const { items } = await hr.call(shiftCalls.list);
  expect(items.map(shift => shift.status)).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
  ]);
  const refusals = [
    await guard.refused(authCalls.me),
    await guard.refused(authCalls.refresh, { body: guard.session }),
    await guard.refused(authCalls.signIn, { body: credentials }),
    await hr.refused(memberCalls.invite, { params }),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([401, 401, 401, 422]);

  await hr.call(memberCalls.update, { params, body: { active: true } });
  expect((await guard.refused(authCalls.me)).status).toBe(401);
  await server.client().call(authCalls.signIn, { body: credentials });
});
