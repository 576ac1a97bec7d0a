import { flagCalls } from '@guard/core/api/flags';
import { MINUTE } from '@guard/core/time/units';
import {
  fakePhone,
  type PhoneSettings,
} from '../../../testing/native/fakePhone';
import { startWorld } from '../../../testing/world';

/** A signed-in commander who has never allowed location, with the services running and no screen. */
export async function commanderWithPhone(phone?: Partial<PhoneSettings>) {
  const world = await startWorld();
  const { agency } = world;
  fakePhone.set({
    os: 'android',
    permissions: {
      ...fakePhone.permissions,
      location: 'denied',
      backgroundLocation: 'denied',
    },
    ...phone,
  });
  const post = await agency.addPost({ name: 'Sample Mall' });

  async function start() {
    require('../../startDutyServices').registerBackgroundWork();
    await require('../../../startApp').startApp();
    await world.waitForIdle();
  }
  await require('../../device/storage').storage.unlock();
  await require('../../session/session').beginSession(agency.commander.session);
  await start();

  return {
    ...world,
    start,
    async switchWatch(on: boolean) {
      require('../watch').onWatch.set(on);
      await world.waitForIdle();
    },
    async lock() {
      fakePhone.set({ appState: 'background' });
      await world.waitForIdle();
    },
    raiseFlag: async () =>
      agency.addShift({
        guard: await agency.addGuard({ fullName: 'Ana Sample' }),
        post,
        startAt: world.now() - 16 * MINUTE,
      }),
    async haveAcknowledged() {
      const { ringing } = await agency.admin.call(flagCalls.summary);
      await agency.admin.call(flagCalls.updateMany, {
        body: { ids: ringing.map(flag => flag.id), state: 'acknowledged' },
      });
    },
  };
}
