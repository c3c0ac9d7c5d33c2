const { resolve } = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

const NODE_ONLY = ['jest-util', 'jest-message-util'];

module.exports = mergeConfig(appConfig, {
  transformer: { unstable_allowRequireContext: true },
  resolver: {
    resolveRequest: (context, name, platform) =>
      NODE_ONLY.includes(name)
        ? { type: 'sourceFile', filePath: resolve(__dirname, 'jestHelpers.js') }
        : context.resolveRequest(context, name, platform),
  },
});
