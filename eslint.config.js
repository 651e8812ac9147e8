import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const APP_SOURCES = ['{kit,customer,partner}/src/**/*.{ts,tsx}', 'dev/customer/**/*.{ts,tsx}'];
const NODE_SOURCES = ['{core,server,dev,bench}/src/**/*.ts'];
/** Kysely infers these functions' row types from the columns that they select. */
const INFERRED_QUERY_BUILDERS = ['selectEngagementDetails'];
const HERMES_MESSAGE = 'Hermes, the engine on phones, lacks this API.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', '**/*.gen.ts']),
  js.configs.recommended,
  { rules: { curly: ['error', 'multi-line'] } },
  { files: APP_SOURCES, extends: [expoConfig] },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { module: 'writable', process: 'readonly', URL: 'readonly' } },
  },
  {
    files: [...NODE_SOURCES, ...APP_SOURCES],
    ignores: ['**/*.test.ts'],
    extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: {
        // The project service would also build the apps' program once for each Expo project's tsconfig.json.
        project: ['tsconfig.node.json', 'tsconfig.apps.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: INFERRED_QUERY_BUILDERS },
      ],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // tsc and dependency-cruiser check these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['core/src/**/*.ts', ...APP_SOURCES],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'RelativeTimeFormat',
          'ListFormat',
          'PluralRules',
          'DisplayNames',
          'Segmenter',
          'Locale',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        ...['formatRange', 'formatToParts', 'toSorted', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from its own module: the index adds 232 kB.',
            },
            {
              name: '@expo-google-fonts/fraunces',
              message: 'Import each weight from its own module.',
            },
          ],
        },
      ],
    },
  },
  // Vitest and Playwright read a fixture's dependencies from its destructuring pattern.
  {
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['core/src/**/*.ts', 'server/src/features/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Temporal'][property.name='Now']",
          message: 'Take the current time as an argument, or from the clock port.',
        },
      ],
    },
  },
);
