import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';

const SPELLINGS = [
  '09170000101',
  '+63 917 000 0101',
  '(0917) 000-0101',
  '9170000101',
  '639170000101',
];
const password = 'a long password';

test('a mobile number signs in however it is typed, and its guesses count as one name’s', async () => {
  const { server, agency } = await agencyForTest();
  const guard = await agency.addGuard({
    email: undefined,
    mobile: ' 0917 000 0101',
  });
  expect(guard.member).toMatchObject({ email: null, mobile: '+639170000101' });
  await server.setPassword(guard.id, password);
  const statusOf = async (body: object) =>
    (await server.client().send(authCalls.signIn, { body })).statusCode;

  for (const email of SPELLINGS) {
    expect(await statusOf({ email, password })).toBe(200);
  }
  for (const email of SPELLINGS) {
    expect(await statusOf({ email, password: 'a guess' })).toBe(401);
  }
  expect(await statusOf({ email: '0917.000.0101', password })).toBe(429);
});

test('a guard keeps a name to sign in with, and staff an e-mail address', async () => {
  const { admin, guard } = await agencyForTest();
  const change = (body: object) =>
    admin.send(memberCalls.update, { params: guard, body });
  expect((await change({ email: null })).json().field).toBe('mobile');
  expect((await change({ email: '', mobile: SPELLINGS[0] })).statusCode).toBe(
    200,
  );
  expect((await change({ role: 'commander' })).json().field).toBe('email');
});

test('a name that is taken tells its own agency whose it is, and to reactivate a leaver', async () => {
  const { server, agency, hr } = await agencyForTest();
  const leaver = await agency.addGuard({
    fullName: 'Sample Leaver',
    mobile: SPELLINGS[0],
  });
  await hr.call(memberCalls.deactivate, { params: leaver });
  const other = await server.createAgency();
  const recruit = {
    role: 'guard',
    fullName: 'Sample',
    employeeNo: 'N',
    hourlyRate: '90',
  };

  for (const taken of [
    { email: leaver.member.email },
    { mobile: SPELLINGS[1] },
  ]) {
    const input = { body: { ...recruit, ...taken } };
    expect((await hr.refused(memberCalls.create, input)).message).toMatch(
      /Sample Leaver, who is deactivated. Reactivate/,
    );
    expect((await other.hr.refused(memberCalls.create, input)).message).toMatch(
      /is already in use.$/,
    );
  }
});

test('a search ignores spaces and signs within a name, and takes a mobile number', async () => {
  const { agency, hr } = await agencyForTest();
  await agency.addGuard({ fullName: "Sample Sa'ad", mobile: SPELLINGS[0] });
  await agency.addGuard({ fullName: 'Ma. Sample Dela Cruz-O’Neil' });
  const found = async (search: string) =>
    (await hr.call(memberCalls.list, { query: { search } })).items.map(
      each => each.fullName,
    );

  for (const typed of ['Sa’ad', 'saad', SPELLINGS[1]]) {
    expect(await found(typed), typed).toEqual(["Sample Sa'ad"]);
  }
  for (const typed of ['delacruz', 'De la Cruz, Ma', "cruz o'neil"]) {
    expect(await found(typed), typed).toEqual(['Ma. Sample Dela Cruz-O’Neil']);
  }
});
