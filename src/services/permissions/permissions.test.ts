import { memberCalls } from '@guard/core/api/members';
import { fakePhone } from '../../testing/native/fakePhone';
import { guardAtPost } from '../duty/testing/guardAtPost';

const neverAsked = () =>
  ({
    location: 'denied',
    backgroundLocation: 'denied',
    camera: 'denied',
    notifications: 'denied',
  }) as const;

describe.each(['android', 'ios'] as const)('on %s', os => {
  const firstRun = (answers = {}) =>
    guardAtPost({ phone: { os, permissions: neverAsked(), answers } });

  test('precise location is asked for first, then background, camera and notifications', async () => {
    const { app } = await firstRun();

    await app.askForEachPermission();

    expect(fakePhone.asked).toEqual([
      'location',
      'backgroundLocation',
      'camera',
      'notifications',
    ]);
    expect(app.permissionsStore.get()).toMatchObject(fakePhone.permissions);
  });

  test('approximate location counts as refused', async () => {
    const { app } = await firstRun({ location: 'approximate' });

    await app.requestPermission('backgroundLocation');
    app.holdPosition();

    expect(fakePhone.asked).toEqual(['location']);
    expect(app.permissionsStore.get()?.approximateOnly).toBe(true);
    expect([app.positionStore.get().trouble, fakePhone.watching]).toEqual([
      'denied',
      false,
    ]);
  });

  test('a blocked permission opens Settings, and is checked again on return', async () => {
    const duty = await firstRun({ camera: 'blocked' });
    await duty.app.requestPermission('camera');
    expect(duty.app.permissionsStore.get()?.camera).toBe('blocked');

    await duty.app.requestPermission('camera');
    expect(fakePhone.settingsOpened).toEqual(['app']);
    await duty.set({ appState: 'background' });
    fakePhone.permissions.camera = 'granted';
    await duty.set({ appState: 'active' });

    expect(duty.app.permissionsStore.get()?.camera).toBe('granted');
  });
});

test('the privacy notice can be acknowledged offline, and is recorded when the signal is back', async () => {
  const duty = await guardAtPost();
  const recordedAt = async () =>
    (
      await duty.agency.hr.call(memberCalls.get, {
        params: { id: duty.guard.id },
      })
    ).privacyAcknowledgedAt;
  await duty.set({ radio: 'airplane' });

  duty.app.acknowledgePrivacy();
  await duty.restart();
  expect([
    duty.app.privacyStore.get().acknowledged,
    await recordedAt(),
  ]).toEqual([true, null]);

  await duty.set({ radio: 'online' });
  expect(await recordedAt()).not.toBeNull();

  await duty.app.beginSession((await duty.agency.addGuard()).session);
  expect(duty.app.privacyStore.get().acknowledged).toBe(false);
});
