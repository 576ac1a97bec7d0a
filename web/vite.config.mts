import { transformAsync } from '@babel/core';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

// Metro's helper is CommonJS, which Vite cannot bundle into its config.
const load = createRequire(import.meta.url);
const zones: typeof import('../bundling/timeZones.js') = load(
  '../bundling/timeZones.js',
);

const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Without this, animations freeze and a sheet's backdrop does nothing, with no error. */
const worklets = (include: RegExp): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include,
        exclude:
          /node_modules\/(?!@gorhom|react-native-(reanimated|worklets|gesture-handler))/,
      },
      // Babel is slow, so it sees only the files that can hold a worklet.
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: fromRoot(''),
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      });
      return result?.code;
    },
  },
});

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...EXTENSIONS.map(end => `.web${end}`),
  ...EXTENSIONS,
  '.json',
];

const libraryFixes = {
  // react-native-toast-message ships JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
  // react-native-curved-bottom-bar re-exports a type as a value.
  shimMissingExports: true,
} as const;

export default defineConfig(({ mode }) => ({
  root: fromRoot('web'),
  base: '/app/',
  plugins: [worklets(/\.[jt]sx?$/)],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
  },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: zones.ZONES_REQUEST, replacement: zones.writeTimeZones() },
    ],
    extensions,
  },
  // The dev server bundles the libraries apart from the app.
  optimizeDeps: {
    rolldownOptions: {
      ...libraryFixes,
      plugins: [worklets(/\.js$/)],
      resolve: { extensions },
    },
  },
  build: {
    outDir: fromRoot('dist/app'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2200,
    rolldownOptions: {
      // Libraries' "use client" lines mean nothing to a browser-only app.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
      ...libraryFixes,
    },
  },
}));
