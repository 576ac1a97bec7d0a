const { readdirSync } = require('node:fs');
const path = require('node:path');

const foldersIn = folder =>
  readdirSync(path.join(__dirname, folder), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => `${folder}/${entry.name}`);

/** Takes floors top first. Each imports only from those after it. */
const downwardOnly = (root, floors) =>
  floors.slice(1).map((floor, index) => ({
    target: floor.map(name => `${root}/${name}`),
    from: floors
      .slice(0, index + 1)
      .flatMap(above => above.map(name => `${root}/${name}`)),
    message: `Imports run ${floors.map(names => names.join(', ')).join(' → ')}.`,
  }));

const features = foldersIn('./server/features');

const importZones = [
  ...downwardOnly('./src', [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['redux'],
    ['services'],
    ['i18n', 'themes', 'constants'],
  ]),
  ...downwardOnly('./server', [
    ['cli'],
    ['demo'],
    ['features'],
    ['derived'],
    ['records'],
    ['platform'],
  ]),
  ...features.map(feature => ({
    target: feature,
    from: features.filter(other => other !== feature),
    message: 'No feature imports another. Move what they share a floor down.',
  })),
  {
    target: './server/features',
    from: foldersIn('./server/derived'),
    message:
      'Say what changed through derived/changes, and read through derived/current.',
  },
  { target: './src', from: ['./server', './web'] },
  { target: './server', from: ['./src', './web'] },
  { target: './core', from: ['./src', './server', './web'] },
];

const tests = ['**/*.test.*', '**/testing/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', 'coverage', '!.*.js'],
  settings: {
    'import/resolver': { typescript: true },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
    'no-restricted-imports': [
      'error',
      {
        name: '@shopify/flash-list',
        importNames: ['FlashList'],
        message:
          'Use DataList or RecycledList, which a dropped render cannot crash.',
      },
    ],
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: [
        '*.mjs',
        '*.mts',
        'scripts/**',
        'server/**',
        'bench/**',
        'e2e/**',
      ],
      env: { node: true, es2022: true },
    },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['src/**/*.tsx'],
      excludedFiles: tests,
      // Words on a screen come from i18next.
      rules: { 'react/jsx-no-literals': 'error' },
    },
    {
      files: ['src/services/**'],
      excludedFiles: tests,
      // Tracking runs with no screen.
      rules: { 'no-restricted-imports': ['error', 'react', 'react-redux'] },
    },
    {
      files: ['src/components/lists/RecycledList.tsx'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      files: ['core/**'],
      excludedFiles: tests,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-properties': [
          'error',
          {
            object: 'Date',
            property: 'now',
            message: 'Take the time as an argument.',
          },
        ],
      },
    },
    {
      files: tests,
      env: { jest: true, node: true },
      rules: {
        '@typescript-eslint/no-explicit-any': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
