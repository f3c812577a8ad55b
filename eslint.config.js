import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Tests run on Node and Chromium, which have all of these, so only lint can catch them.
const message = 'Hermes, the engine on phones, lacks this.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Temporal', 'crypto', 'Iterator', 'Buffer', 'document', 'window', 'localStorage'].map((name) => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'fromAsync', 'formatToParts', 'formatRange', 'toArray'].map((property) => ({
      property,
      message,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      message,
    },
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
      message: 'Hermes, the engine on phones, lacks iterator helpers. Spread into an array first.',
    },
    {
      selector: "JSXAttribute[name.name='aria-live']",
      message: 'iOS ignores aria-live, and so does Text on Android. Use LiveText or useAnnounce.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist/', 'app/ios/', 'app/android/', 'app/generated/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}', 'app/index*.ts', '{dev,bench}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['{app,console,dev/app}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['{app,core}/src/**/*.{ts,tsx}'], ignores: ['app/src/device/web/**'], rules: hermesRules },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
