import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { DAY } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { tokenOf } from '../../testing/linkToken';
import { asUpload, sampleGuardList } from '../../testing/sampleGuardList';
import { agencyForTest } from '../../testing/serverForTest';
import { pdfProse } from '../exports/testing/pdfText';
import { qrCodesIn } from './testing/qrCodes';

const password = 'a long password';

test('each guard who has not joined gets a slip whose code is their invite', async () => {
  const { server, agency, hr, guard } = await agencyForTest();
  await server.setPassword(guard.id, password);
  await hr.call(memberCalls.deactivate, { params: await agency.addGuard() });
  await hr.call(memberCalls.import, { body: asUpload(sampleGuardList(11)) });

  const pdf = await hr.call(memberCalls.inviteSlips, { body: {} });
  const pages = await pdfProse(pdf);
  expect(pages).toHaveLength(2);
  expect(pages[1]).toMatch(
    /Sample Guard 00011 L-00011 .* 0917 000 0011 .* Jan 25, 2027/,
  );
  const links = qrCodesIn(pdf);
  expect(new Set(links).size).toBe(11);

  const anyone = server.client();
  const body = { token: tokenOf(links[10]), password };
  expect(await anyone.call(authCalls.invitee, { body })).toEqual({
    agencyName: hr.session.agency.name,
    fullName: 'Sample Guard 00011',
    signInName: '0917 000 0011',
  });
  const { member } = await anyone.call(authCalls.acceptInvite, { body });
  expect(member.employeeNo).toBe('L-00011');
  expect((await anyone.refused(authCalls.invitee, { body })).code).toBe(
    'dead_link',
  );
  expect(await hr.call(memberCalls.inviteCounts)).toEqual({
    uninvited: 0,
    invited: 10,
  });
});

test('slips that were handed out last until they expire, unless they are replaced on purpose', async () => {
  const { server, agency, hr } = await agencyForTest();
  const print = async (body = {}) =>
    qrCodesIn(await hr.call(memberCalls.inviteSlips, { body }));
  const works = async (link: string) =>
    (
      await server
        .client()
        .send(authCalls.invitee, { body: { token: tokenOf(link) } })
    ).statusCode === 200;

  const [first] = await print();
  expect((await hr.refused(memberCalls.inviteSlips)).code).toBe(
    'nobody_to_invite',
  );
  await agency.addGuard();
  expect(await print()).toHaveLength(1);
  expect(await works(first)).toBe(true);

  const replaced = await print({ replace: true });
  expect(await Promise.all([first, ...replaced].map(works))).toEqual([
    false,
    true,
    true,
  ]);
  await server.advance(7 * DAY);
  expect(await works(replaced[0])).toBe(false);
  expect(await print()).toHaveLength(2);
});
