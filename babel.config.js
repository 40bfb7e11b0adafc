module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // It must run first, on the unchanged source. It skips node_modules.
    'babel-plugin-react-compiler',
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
