import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-plugin-prettier/recommended'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'
import { importRules } from './scripts/lint/imports.js'
import { phoneRules } from './scripts/lint/phones.js'

const TESTS = ['**/test/**', '**/*.test.{ts,tsx}', 'e2e/**']

export default defineConfig(
  globalIgnores([
    '**/{dist,generated,.expo,.wireit,test-results}/',
    'app/{android,ios}/',
    'data/',
  ]),
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // The compiler checks these, and far faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // `import { type A }` still loads its module.
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: TESTS,
    // A jest.mock factory cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  [...importRules, ...phoneRules].map((rules) => ({
    ...rules,
    ignores: [...TESTS, ...(rules.ignores ?? [])],
  })),
  prettier,
)
