import { agencyCalls } from '@guard/core/api/agency';
import { dutyCalls } from '@guard/core/api/duty';
import { presenceCalls } from '@guard/core/api/presence';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import { at, guardAtPost, trayTitles } from '../duty/testing/guardAtPost';

/** A check's note goes out in mid-step, and a longer one would run into its timeout. */
const STEP = 15 * SECOND;

/** The shift ends at 14:00, so a clock-in at 13:29 has its check between 13:44 and 13:45. */
async function onDuty({ now = at('13:29'), presenceChecks = 1 } = {}) {
  const duty = await guardAtPost({ now, settings: { presenceChecks } });
  await duty.clock('clock_in');
  await duty.set({ appState: 'background' });
  const { commander } = duty.agency;
  const params = { id: duty.shift.id };
  return Object.assign(duty, {
    params,
    presence: () => duty.app.presenceStore.get(),
    ask: () => commander.call(presenceCalls.ask, { params }),
    states: async () =>
      (await commander.call(presenceCalls.checks, { params })).items.map(
        ({ state }) => state,
      ),
    missedFlags: async () =>
      (await duty.stored.flags()).filter(({ kind }) => kind === 'missed_check'),
    async answer() {
      const taken = duty.app.answerCheck(duty.shift.id, duty.sampleSelfie());
      await duty.waitForIdle();
      return taken;
    },
  });
}

test('a phone left in a drawer rings each minute, and is flagged until the guard answers', async () => {
  const duty = await onDuty();
  await duty.passTo(at('13:43'), STEP);
  expect(trayTitles()).toEqual([]);

  await duty.passTo(at('13:46'), STEP);
  expect(trayTitles()).toEqual(['Presence check']);
  expect(await duty.states()).toEqual(['shown']);

  await duty.passTo(at('13:57'), STEP);
  expect(trayTitles()).toEqual(['You missed a check']);
  expect(fakePhone.vibrations).toBeGreaterThanOrEqual(10);
  expect(await duty.missedFlags()).toMatchObject([{ closedAt: null }]);

  expect([await duty.answer(), await duty.answer()]).toEqual([true, false]);
  const [, answer] = await duty.stored.events();
  expect(answer).toMatchObject({ kind: 'presence', insideAor: true });
  expect(await duty.missedFlags()).toMatchObject([{ closedAt: answer!.at }]);
  expect(trayTitles()).toEqual([]);
  expect(duty.home().kind).toBe('on_duty');
});

test('with neither signal nor GPS a check rings and is answered, and no flag ever comes of it', async () => {
  const duty = await onDuty();
  await duty.set({ radio: 'airplane', position: null });
  await duty.passTo(at('13:46'), STEP);
  expect(await duty.answer()).toBe(true);
  expect(duty.home().kind).toBe('on_duty');
  await duty.restart();
  await duty.passTo(at('13:58'), MINUTE);

  await duty.set({ radio: 'online' });

  expect(await duty.states()).toEqual(['answered']);
  expect(await duty.missedFlags()).toEqual([]);
});

test('a kill neither draws the moments anew nor silences them, and the time to answer starts when the app is back', async () => {
  const duty = await onDuty({ now: at('06:00'), presenceChecks: 4 });
  const { nextAt } = duty.presence();
  await duty.restart();
  expect(duty.presence()).toEqual({ nextAt, unanswered: null });

  duty.killApp();
  duty.sleep(nextAt! + MINUTE - duty.now());
  expect(trayTitles()).toContain('Presence check');
  duty.sleep(at('13:46') - duty.now());
  await duty.reopen();
  await duty.pass(MINUTE, STEP);
  await duty.restart();

  expect(duty.presence()).toMatchObject({
    nextAt: null,
    unanswered: { shownAt: at('13:46') },
  });
  expect(await duty.states()).toEqual(['shown']);
});

test("a commander's request rings once, with the next ping that gets through", async () => {
  const duty = await onDuty({ now: at('06:00'), presenceChecks: 0 });
  await duty.set({ radio: 'airplane' });
  await duty.ask();
  await duty.pass(2 * MINUTE, STEP);
  expect(await duty.states()).toEqual(['asked']);

  await duty.set({ radio: 'online' });
  expect(trayTitles()).toEqual(['Presence check']);
  await duty.ask();
  await duty.answer();
  await duty.pass(2 * MINUTE, STEP);

  expect(await duty.states()).toEqual(['answered']);
  expect(trayTitles()).toEqual([]);
});

test('turning checks off takes effect in mid-shift', async () => {
  const duty = await onDuty();
  await duty.agency.admin.call(agencyCalls.update, {
    body: { presenceChecks: 0 },
  });
  await duty.pass(2 * MINUTE, STEP);

  expect(duty.presence().nextAt).toBeNull();
  expect([...fakePhone.scheduled.keys()]).not.toContain('checkAlarm');
});

test('an answer given after an order that the phone had not heard of alarms nobody', async () => {
  const duty = await onDuty();
  await duty.set({ radio: 'airplane' });
  await duty.agency.commander.call(dutyCalls.end, {
    params: duty.params,
    body: { note: 'Post closed' },
  });
  await duty.passTo(at('13:46'), MINUTE);
  expect(await duty.answer()).toBe(true);

  await duty.set({ radio: 'online' });

  expect(duty.app.outboxStore.get()).toMatchObject({
    events: [],
    rejected: [],
  });
  expect(await duty.missedFlags()).toEqual([]);
});
