import { fakePhone } from './fakePhone';

const { default: Platform } = jest.requireActual(
  'react-native/Libraries/Utilities/Platform',
);

export default Object.defineProperties(Platform, {
  OS: { get: () => fakePhone.os },
  Version: {
    get: () => (fakePhone.os === 'android' ? fakePhone.apiLevel : '18.0'),
  },
});
