const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

let testServer;

/**
 * Loads the real server outside Jest's sandbox, where the fake timers and the
 * faked libraries cannot reach it.
 */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outsideJest = {
      loadTestServer: () =>
        (testServer ??= tsx.require(
          '../../server/testing/testServer.ts',
          __filename,
        )),
      loadLastShift: () =>
        tsx.require('../../server/testing/lastShift.ts', __filename),
      loadTestPhone: () =>
        tsx.require('../../server/testing/testPhone.ts', __filename),
      openDump: file =>
        tsx.require('./released/openDump.ts', __filename).openDump(file),
      nextTurn: () => new Promise(setImmediate),
    };
  }
};
