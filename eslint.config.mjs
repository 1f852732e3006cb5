import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Built-ins that TypeScript declares, but that Hermes lacks or gained too recently to rely on. */
const UNPORTABLE_PROPERTIES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'try' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'RegExp', property: 'escape' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'isWellFormed' },
  { property: 'toSorted' },
  { property: 'toWellFormed' },
];

/** The web APIs that React Native and Expo implement, as far as the app uses them. */
const PORTABLE_GLOBALS = [
  'AbortController',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'Headers',
  'performance',
  'requestAnimationFrame',
  'Response',
  'setInterval',
  'setTimeout',
  'URL',
  'URLSearchParams',
  'WebSocket',
  'XMLHttpRequest',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    '**/expo-env.d.ts',
    'data/',
    '.data/',
  ]),
  js.configs.recommended,
  {
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'object-shorthand': 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'app/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{app/src,core/src,dev/app}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', ...TEST_FILES],
    rules: {
      'no-restricted-properties': [
        'error',
        ...UNPORTABLE_PROPERTIES.map((entry) => ({ ...entry, message: 'Hermes may lack it.' })),
      ],
      'no-restricted-globals': [
        'error',
        ...Object.keys(globals.browser)
          .filter((name) => !PORTABLE_GLOBALS.includes(name))
          .map((name) => ({ name, message: 'Phones may lack it: use it in a .web.ts file.' })),
      ],
    },
  },
);
