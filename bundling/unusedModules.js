const path = require('node:path');

/**
 * A library's index brings in all that it exports. These are the imports, by
 * library, of parts that nothing in the app uses.
 */
const UNUSED = {
  'react-native-gesture-handler': [
    /^\.\/components\/(DrawerLayout|Pressable|Swipeable)$/,
  ],
  'react-native-reanimated': [
    /^\.\/(defaultAnimations|defaultTransitions|screenTransition)\b/,
    /^\.\/component\/PerformanceMonitor\b/,
  ],
  'react-native-svg': [
    /^\.\/elements\/filters\//,
    /^\.\/(Fe[A-Z]\w+|Filter)NativeComponent$/,
    /^\.\/xml$/,
  ],
  zod: [
    // Zod loads its English by another path, and the app translates for itself.
    /\/locales\/index\.c?js$/,
    /\/(compile|serialize|deserialize|from-json-schema)\.c?js$/,
  ],
};

/**
 * Whether a file in `folder` that imports `request` can be given an empty module.
 * @type {(request: string, folder: string) => boolean}
 */
const isUnused = (request, folder) =>
  Object.entries(UNUSED).some(
    ([library, patterns]) =>
      patterns.some(pattern => pattern.test(request)) &&
      folder.includes(path.join('node_modules', library, '/')),
  );

module.exports = { isUnused };
