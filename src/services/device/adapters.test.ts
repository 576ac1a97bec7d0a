import { fakePhone } from '../../testing/native/fakePhone';
import { biometrics } from './biometrics';
import { location } from './location';

beforeEach(() => fakePhone.reset());

test.each([
  ['android', 'passed', 'passed'],
  ['android', 'cancelled', 'cancelled'],
  ['android', 'failed', 'failed'],
  ['android', 'locked_out', 'locked_out'],
  ['android', 'not_enrolled', 'not_enrolled'],
  ['android', 'no_hardware', 'no_hardware'],
  ['android', 'unavailable', 'unavailable'],
  ['ios', 'cancelled', 'cancelled'],
  ['ios', 'failed', 'failed'],
  ['ios', 'locked_out', 'locked_out'],
  ['ios', 'not_enrolled', 'not_enrolled'],
  ['ios', 'no_hardware', 'unavailable'],
] as const)(
  'on %s, a biometric prompt that is %s gives %s',
  async (os, biometric, result) => {
    fakePhone.set({ os, biometric });

    expect(
      await biometrics.prompt({ title: 'Clock in', cancelLabel: 'Cancel' }),
    ).toBe(result);
  },
);

test('a one-off position leaves no watch running, found or not', async () => {
  const position = { lat: 14.5547, lng: 121.0244 };
  fakePhone.set({ position });
  expect(await location.once()).toMatchObject(position);

  fakePhone.set({ locationOn: false });
  await expect(location.once()).rejects.toThrow('No position was found.');
  expect(fakePhone.watching).toBe(false);
});
