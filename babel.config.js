module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 ships `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Worklets must see the code last.
    'react-native-worklets/plugin',
  ],
};
