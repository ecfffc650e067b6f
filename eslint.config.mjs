import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

/** Returns rules that forbid imports of `workspaceNames`, of dev/ and of `extraPatterns`. */
function forbidImports(workspaceNames, extraPatterns = []) {
  const names = workspaceNames.join('|');
  const workspacePattern = {
    regex: `^@plotling/(${names}|dev-backend|preview|[a-z]+/test)(/|$)|^(\\.\\./)+(${names}|dev|tools|e2e|test)/`,
    message: 'Imports run one way: mobile -> core, backend -> core, dev -> mobile and backend.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...extraPatterns] }] };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  eslint.configs.recommended,
  {
    files: ['mobile/**', 'dev/preview/**'],
    extends: [expoConfig],
    // TypeScript checks imports, and these rules would parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
    },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      ...forbidImports(
        ['backend', 'mobile'],
        [{ regex: '^(node:|react|expo)', message: 'core has no I/O and no React.' }],
      ),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'core takes the current time as a parameter.',
        },
      ],
    },
  },
  { files: ['backend/src/**/*.ts'], ignores: TEST_FILES, rules: forbidImports(['mobile']) },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: forbidImports(
      ['backend'],
      [
        { regex: '^react-(dom|native-web)', message: 'The app is built for phones only.' },
        {
          regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/[a-z-]+)$',
          message: 'Import a subpath. Metro bundles everything that the package root exports.',
        },
      ],
    ),
  },
);
