import { fakePhone } from './fakePhone';

const { default: Platform } = jest.requireActual(
  'react-native/Libraries/Utilities/Platform',
);

export default Object.defineProperty(Platform, 'OS', {
  get: () => fakePhone.os,
});
