/** The app's layers, top first. A layer imports only from those after it. */
const appLayers = [
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components', './src/hooks'],
  ['./src/redux'],
  ['./src/services'],
  ['./src/i18n', './src/themes', './src/constants'],
];

const importZones = [
  ...appLayers.slice(1).map((layer, index) => ({
    target: layer,
    from: appLayers.slice(0, index + 1).flat(),
    message:
      'Imports run navigation → screens → components and hooks → redux → services → core.',
  })),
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
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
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
