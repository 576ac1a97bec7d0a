// A Jest set-up file. Only the libraries are replaced, so the app's own adapters run.

jest.mock('@react-native-community/geolocation', () =>
  require('./geolocation'),
);
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  require('./turboModules'),
);
jest.mock('@react-native-community/netinfo', () => require('./netInfo'));
jest.mock('@notifee/react-native', () => require('./notifee'));
jest.mock('react-native-biometrics', () => require('./biometrics'));
jest.mock('react-native-permissions', () => require('./permissions'));
jest.mock('react-native-device-info', () => require('./deviceInfo'));
jest.mock('react-native-mmkv', () => require('./mmkv'));
jest.mock('react-native-keychain', () => require('./keychain'));
jest.mock('react-native/Libraries/AppState/AppState', () =>
  require('./appState'),
);
jest.mock('react-native/Libraries/Vibration/Vibration', () =>
  require('./vibration'),
);
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  require('./platform'),
);
jest.mock('axios', () =>
  require('./radio').withRadio(jest.requireActual('axios')),
);
