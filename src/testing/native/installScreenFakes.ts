// A Jest set-up file, for the native libraries that start-up and the screens use.

jest.mock('react-native-config', () => ({
  __esModule: true,
  default: require('./appSurroundings').appSurroundings.settings,
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: require('./appSurroundings').appSurroundings.languageCode },
  ],
}));
jest.mock('react-native-share', () => ({
  async open(content: object) {
    require('./appSurroundings').appSurroundings.shared.push(content);
    return { success: true };
  },
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  async writeFile(path: string, content: string, encoding: BufferEncoding) {
    require('./appSurroundings').appSurroundings.files[path] =
      require('node:buffer').Buffer.from(content, encoding);
  },
}));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: {
    getInitialURL: async () =>
      require('./appSurroundings').appSurroundings.launchUrl,
    addEventListener: () => ({ remove() {} }),
    openURL: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    async sendIntent(action: string) {
      const { fakePhone } = require('./fakePhone');
      if (fakePhone.os !== 'android') {
        throw new Error('Unsupported');
      }
      fakePhone.settingsOpened.push(action);
    },
  },
}));
jest.mock('react-native-bootsplash', () => ({ hide: async () => {} }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@adrianso/react-native-device-brightness', () =>
  require('./brightness'),
);
jest.mock('react-native-maps', () => require('./googleMaps'));
jest.mock('react-native-vision-camera', () => require('./visionCamera'));
