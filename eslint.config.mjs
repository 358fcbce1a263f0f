import importPlugin from 'eslint-plugin-import';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import testingLibrary from 'eslint-plugin-testing-library';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);
const belowScreens = inSrc('data', 'sockets', 'store');

// Imports run one way: each `target` may not import what is in `from`.
const zones = [
  {
    target: ['./index.js', './src', './server', './contract'],
    from: ['./dev', './test', './bench'],
  },
  { target: './contract', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: inSrc('components', 'hooks'), from: inSrc('screens') },
  { target: inSrc('hooks'), from: inSrc('components') },
  {
    target: [...belowScreens, ...inSrc('device')],
    from: inSrc('screens', 'navigation', 'components', 'hooks'),
  },
  { target: inSrc('device'), from: belowScreens },
  {
    target: inSrc('components/atoms', 'components/molecules'),
    from: [...belowScreens, ...inSrc('hooks', 'components/organisms', 'components/templates')],
  },
];

export default defineConfig(
  { ignores: ['android', 'ios', '**/dist', '**/build', 'screens', 'vendor'] },
  typescript.configs.strict,
  {
    plugins: { import: importPlugin, perfectionist, unicorn },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              allowTypeImports: true,
              message: 'Import each icon by its own path: the barrel bundles all of them.',
              name: 'lucide-react-native',
            },
          ],
        },
      ],
      curly: 'error',
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-interfaces': 'error',
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-object-types': 'error',
      'unicorn/catch-error-name': 'error',
      'unicorn/no-abusive-eslint-disable': 'error',
      'unicorn/no-useless-spread': 'error',
      'unicorn/numeric-separators-style': ['error', { number: { onlyIfContainsSeparator: true } }],
      'unicorn/prefer-array-flat-map': 'error',
      'unicorn/prefer-array-some': 'error',
      'unicorn/prefer-at': 'error',
      'unicorn/prefer-node-protocol': 'error',
      'unicorn/prefer-optional-catch-binding': 'error',
      'unicorn/prefer-string-replace-all': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['**/*.test.tsx'], extends: [testingLibrary.configs['flat/react']] },
  { files: ['**/*.test.*'], rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['{bench,dev,.ci}/**'], rules: { 'no-console': 'off' } },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
