import { fakePhone } from './fakePhone';

export default {
  vibrate: () => void fakePhone.vibrations++,
  cancel() {},
};
