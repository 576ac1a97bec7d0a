import { fakePhone } from './fakePhone';

export default {
  isAvailable: true,
  get currentState() {
    return fakePhone.appState;
  },
  addEventListener: (type: string, listener: (state: string) => void) => ({
    remove: fakePhone.onChange(({ appState }) => {
      if (type === 'change' && appState) {
        listener(appState);
      }
    }),
  }),
};
