module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod ships `export * as`, which the preset leaves untransformed.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // The plugin inlines every variable that it meets, so it sees only the file that reads
      // API_URL. Jest is left out, so that tests can set the variable as they run.
      test: (file, { envName }) =>
        envName !== 'test' && file === require.resolve('./src/utils/device/build.ts'),
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
