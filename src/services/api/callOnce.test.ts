import { holidayCalls } from '@guard/core/api/holidays';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { fakePhone } from '../../testing/native/fakePhone';
import { startWorld } from '../../testing/world';

async function signedInAsHr() {
  const { agency } = await startWorld();
  await require('../device/storage').storage.unlock();
  await require('../session/session').beginSession(agency.hr.session);
  const { callOnce } = require('./callOnce') as typeof import('./callOnce');
  return { agency, hr: agency.hr, callOnce };
}

async function loseReplyTo(write: () => Promise<unknown>) {
  const { radio } = fakePhone;
  fakePhone.set({ radio: 'replies_lost' });
  await expect(write()).rejects.toMatchObject({ code: 'network' });
  fakePhone.set({ radio });
}

test('an adjustment tried again is paid once, and one that is meant again twice', async () => {
  const { agency, hr, callOnce } = await signedInAsHr();
  const [{ id: periodId }] = (await hr.call(periodCalls.list)).items;
  const { id: memberId } = await agency.addGuard();
  const adjust = (amount: string) =>
    callOnce(timesheetCalls.adjust, {
      body: { periodId, memberId, amount, reason: 'Sample' },
    });
  const amounts = async () =>
    (
      await hr.call(timesheetCalls.adjustments, { query: { period: periodId } })
    ).items
      .map(each => each.amount)
      .sort()
      .join();

  await loseReplyTo(() => adjust('500'));
  fakePhone.intercept = () => ({
    status: 429,
    body: { code: 'slow_down', message: 'Too many requests.' },
  });
  await expect(adjust('500')).rejects.toMatchObject({ status: 429 });
  fakePhone.intercept = undefined;
  await adjust('20');
  await adjust('500');
  expect(await amounts()).toBe('20.00,500.00');

  await adjust('500');
  expect(await amounts()).toBe('20.00,500.00,500.00');
});

test('a change whose reply was lost can be made again after it was undone', async () => {
  const { hr, callOnce } = await signedInAsHr();
  const first = async () => (await hr.call(holidayCalls.list)).items[0];
  const params = { id: (await first()).id };
  const rename = (name: string) =>
    callOnce(holidayCalls.update, { params, body: { name } });

  await loseReplyTo(() => rename('One'));
  await rename('Other');
  await rename('One');
  expect((await first()).name).toBe('One');
});
