import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];

const DEV_IMPORTS = { regex: '/(dev|test)/', message: 'src/ must not import from dev/ or test/.' };
const OTHER_MODULE_QUERIES = {
  regex: '^\\.\\./.*[qQ]ueries\\.ts$',
  message: "Call the other module's service, not its queries.",
};
const OWN_QUERIES = { regex: '[qQ]ueries\\.ts$', message: 'Routes call services, not queries.' };
const ZONE_LIBRARY = { regex: '^moment', message: 'Only src/time/ converts time zones.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '**/*.generated.ts'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['src/**/*.ts', 'dev/**/*.ts'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/**'], [DEV_IMPORTS, OTHER_MODULE_QUERIES, ZONE_LIBRARY]),
  restrictImports(['src/time/**'], [DEV_IMPORTS]),
  restrictImports(['src/**/*[rR]outes.ts'], [DEV_IMPORTS, OWN_QUERIES, ZONE_LIBRARY]),
);
