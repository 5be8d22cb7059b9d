const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**'];

const devImports = {
  regex: '^(@tankside/dev|(\\.\\./)+dev/)',
  message: 'Only tests import from dev/.',
};
const backendImports = {
  regex: '^(@tankside/backend|(\\.\\./)+backend/)',
  message: 'Only dev/ imports from backend/.',
};
const frontendImports = {
  regex: '^(@/|@tankside/frontend|(\\.\\./)+frontend/)',
  message: 'Only dev/ imports from frontend/.',
};
const domainFixtureImports = {
  regex: '^(@tankside/domain|\\.\\.)/testing$',
  message: 'Only tests and dev/ import the domain fixtures.',
};
const platformImports = {
  regex: '^(node:|react|@react|expo|@expo|axios|fastify|pg$)',
  message: 'domain/ has no React and no I/O.',
};
const browserImports = {
  regex: '^(react-dom|react-native-web)',
  message: 'Browser code belongs in dev/.',
};
const featureInternalImports = {
  regex: '^@/features/[^/]+/',
  message: 'Import another feature through its index.ts, and this feature by a relative path.',
};
const distantRelativeImports = {
  regex: '^\\.\\./\\.\\./',
  message: 'Import from outside the feature with the @/ prefix.',
};
const nativeModuleImports = {
  regex:
    '^(@/device/expo|expo-(camera|crypto|document-picker|file-system|haptics|print|secure-store|sharing)|react-native-(pdf|modal-datetime-picker)|@react-native-(async-storage|community)/)',
  message: 'Reach the device through useAdapters().',
};

/** TypeScript's ES2022 library declares these, and Node and Chromium have them. */
const MISSING_HERMES_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
].map((property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const adapterPatterns = [devImports, backendImports, domainFixtureImports, browserImports];
const appPatterns = [...adapterPatterns, featureInternalImports, nativeModuleImports];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'output', 'coverage', 'frontend/android', 'frontend/ios']),
  expoConfig,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: 'dev/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
    },
  },
  {
    files: ['domain/**', 'frontend/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_HERMES_INTL_MEMBERS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'iOS ignores it. Call useAnnouncement.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(
    ['domain/**'],
    [devImports, backendImports, frontendImports, domainFixtureImports, platformImports],
  ),
  restrictImports(['backend/**'], [devImports, frontendImports, domainFixtureImports]),
  restrictImports(['frontend/src/**'], appPatterns),
  restrictImports(['frontend/src/features/**'], [...appPatterns, distantRelativeImports]),
  restrictImports(['frontend/index.tsx', 'frontend/src/device/expo/**'], adapterPatterns),
  prettierConfig,
);
