module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // The plugin inlines every variable that a file reads, so it is limited to the entry point.
      test: './index.js',
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
