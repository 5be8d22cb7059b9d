const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@exodus',
  '@reduxjs',
  '@shopify',
  'd3-',
  'github-slugger',
  'immer',
  'internmap',
  'marked',
  'react-redux',
  'standard-navigation',
  'uqr',
];

const transformIgnorePatterns = [`/node_modules/(?!${ESM_PACKAGES.join('|')})`];

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'frontend',
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/../dev/testing/jestSetup.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/domain', '<rootDir>/backend', '<rootDir>/dev'],
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': '@swc/jest' },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/src/$1' },
      transformIgnorePatterns,
    },
    createNativeProject('ios', ['**/__tests__/**/*.test.ts?(x)']),
    createNativeProject('android', [
      '**/__tests__/acceptance/*.test.tsx',
      '**/device/**/__tests__/*.test.ts?(x)',
    ]),
  ],
};
