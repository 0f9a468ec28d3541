import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

/** Imports run one way: screens, hooks, services, platform. */
function forbidImports(files, directories) {
  const regex = `^\\.\\.?/(.*/)?(${['dev', ...directories].join('|')})/`;
  const message = `This layer must not import from: dev, ${directories.join(', ')}.`;
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const IMPLEMENTATIONS = ['web', 'platform/native'];
const VIEW_LAYERS = ['screens', 'components', 'layout'];

export default defineConfig(
  { ignores: ['android', 'ios', 'server', '**/dist', '**/*.generated.*'] },
  js.configs.recommended,
  tseslint.configs.strict,
  reactHooks.configs['recommended-latest'],
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['App.tsx', '{src,web,dev}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  forbidImports(['index.js', 'web/**'], []),
  forbidImports(['App.tsx', 'src/**'], IMPLEMENTATIONS),
  forbidImports(['src/{components,layout}/**'], [...IMPLEMENTATIONS, 'screens']),
  forbidImports(['src/hooks/**'], [...IMPLEMENTATIONS, ...VIEW_LAYERS]),
  forbidImports(['src/{services,store,utils}/**'], [...IMPLEMENTATIONS, ...VIEW_LAYERS, 'hooks']),
  forbidImports(['src/platform/**'], ['web', 'screens', 'services', 'store']),
);
