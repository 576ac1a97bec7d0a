const reanimatedResolver = require('react-native-reanimated/jest/resolver');
const { isUnused } = require('./unusedModules');

const EMPTY = require.resolve('./empty');

/** Tests go without what phones go without, so code that needs any of it fails there. */
module.exports = (request, options) =>
  isUnused(request, options.basedir)
    ? EMPTY
    : reanimatedResolver(request, options);
