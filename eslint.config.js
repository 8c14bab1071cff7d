const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Metro does no tree shaking, so importing one of these roots bundles the whole package. */
const PACKAGE_ROOTS = ['date-fns', 'lucide-react-native', '@expo-google-fonts/fraunces'];

/** Imports run app -> screens -> components -> lib, and never into dev/ or e2e/. */
function restrictImports(files, forbiddenLayers) {
  const paths = PACKAGE_ROOTS.map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import a subpath of this package.',
  }));
  const patterns = [
    { regex: '^(\\./|(\\.\\./)+)(dev|e2e)/', message: 'The app does not import dev/ or e2e/.' },
    ...forbiddenLayers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}(/|$)`,
      message: `This layer is below ${layer} and does not import it.`,
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'src/lib/database/migrations',
    '**/.expo',
    '**/dist',
    'server',
    'e2e/.output',
    'src/lib/api/schema.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // TypeScript checks these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // These run in Node, where Expo does not inline environment variables.
    files: ['dev/**', 'e2e/**', 'bench/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // A Playwright fixture has the signature `({}, use)`, and its `use` is not React's hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  restrictImports(['index.ts', 'app/**', 'src/**'], []),
  restrictImports(['src/screens/**'], ['app']),
  restrictImports(['src/components/**'], ['app', 'screens']),
  restrictImports(['src/lib/**'], ['app', 'screens', 'components']),
]);
