import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const developmentCode = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Production code imports nothing from dev/, test/ or bench/.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentCode, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/generated/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['{src,dev,scripts,bench,backoffice}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    extends: [importX.flatConfigs.typescript],
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['{backoffice,dev/backoffice}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  restrictImports(['src/**', 'backoffice/**']),
  restrictImports(['src/modules/**/*routes.ts'], {
    regex: 'queries\\.js$',
    message: 'Routes call services, which call queries.',
  }),
  restrictImports(['src/modules/**/*service.ts'], {
    regex: 'routes\\.js$',
    message: 'Services do not import routes.',
  }),
  restrictImports(['src/modules/**/*queries.ts'], {
    regex: '^\\.(?!.*(/database/|queries\\.js$))',
    message: 'Queries import only database/ and other queries.',
  }),
);
