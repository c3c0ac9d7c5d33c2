const shipsModules = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'react-native',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
];

const shared = {
  transformIgnorePatterns: [`node_modules/(?!${shipsModules.join('|')})`],
};

const onPhone = ['<rootDir>/src/utils/device/', '\\.test\\.tsx$'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,e2e}/**/*.test.tsx', '<rootDir>/src/utils/device/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,server,e2e}/**/*.test.ts'],
      testPathIgnorePatterns: onPhone,
    },
  ],
};
