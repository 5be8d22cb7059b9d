/** Packages that ship Flow, JSX or TypeScript, which need Expo's Babel preset. */
const BABEL_PACKAGES = [
  'react-native(?!-paper/lib/commonjs/.*\\.js$)',
  '@react-native',
  'expo',
  '@expo',
];

/** Packages that ship plain ES modules. SWC converts them many times faster than Babel. */
const ESM_PACKAGES = [
  '@exodus',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'ensure-string',
  'github-slugger',
  'immer',
  'internmap',
  'marked',
  'react-redux',
  'standard-navigation',
  'uqr',
  'yoga-layout',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${[...BABEL_PACKAGES, ...ESM_PACKAGES].join('|')})`,
];

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'frontend',
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/../dev/testing/jestSetup.ts'],
    transform: { [`/node_modules/(${ESM_PACKAGES.join('|')}).*\\.m?js$`]: '@swc/jest' },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/domain', '<rootDir>/backend', '<rootDir>/dev'],
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': '@swc/jest' },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/src/$1' },
      transformIgnorePatterns,
    },
    createNativeProject('ios', ['**/__tests__/**/*.test.ts?(x)']),
    createNativeProject('android', [
      '**/__tests__/acceptance/*.test.tsx',
      '**/device/**/__tests__/*.test.ts?(x)',
      '**/components/ui/__tests__/*.test.tsx',
      '**/__tests__/*.test.android.tsx',
    ]),
  ],
};
