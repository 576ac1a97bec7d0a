const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { writeTimeZones, ZONES_REQUEST } = require('./bundling/timeZones');

/** Other libraries `require` these, and would get a second, CommonJS copy. */
const IMPORTED_ONCE = ['@reduxjs/toolkit', 'react-hook-form', 'redux'];

const zonesFile = writeTimeZones();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest(context, name, platform) {
      if (ZONES_REQUEST.test(name)) {
        return { type: 'sourceFile', filePath: zonesFile };
      }
      return context.resolveRequest(
        IMPORTED_ONCE.includes(name)
          ? { ...context, isESMImport: true }
          : context,
        name,
        platform,
      );
    },
  },
});
