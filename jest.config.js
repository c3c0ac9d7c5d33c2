const shipsModules = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'react-native',
  'react-redux',
  'react-error-boundary',
  'make-plural',
  'immer',
  'uuid',
];

const onNode = { transformIgnorePatterns: [`node_modules/(?!${shipsModules.join('|')})`] };
const onPhone = { ...onNode, preset: '@react-native/jest-preset' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onPhone,
      displayName: 'screens',
      testMatch: ['<rootDir>/e2e/screens/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/e2e/screens/support/setup.ts'],
    },
    {
      ...onPhone,
      displayName: 'device',
      testMatch: ['<rootDir>/src/{components,utils/device}/**/*.test.{ts,tsx}'],
    },
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,server,conform,e2e}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/utils/device/'],
    },
  ],
};
