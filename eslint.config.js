import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'e2e/**', '{app,server}/test/**'];
const message = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['**/dist/', '.dev/', 'app/android/', 'app/ios/', '**/test-results/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,server,contract}/src/**/*.{ts,tsx}', '{dev,bench}/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: {
      parserOptions: { project: ['server', 'app', '.'].map((root) => `${root}/tsconfig.json`) },
    },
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
  { files: testFiles, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['{app/src,dev/preview}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Node and Chromium implement these, so no test would detect their use.
    files: ['{app,contract}/src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'TextDecoder', 'Buffer', 'window', 'document'].map((name) => ({ name, message })),
        { name: 'URL', message: 'URL parses differently on Hermes than in Node.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message,
        })),
        ...['throwIfAborted', 'toSorted'].map((property) => ({ property, message })),
        { property: 'localeCompare', message: 'localeCompare is ten times slower than < on Hermes.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'CallExpression[callee.property.name="abort"][arguments.length>0]', message },
      ],
    },
  },
);
