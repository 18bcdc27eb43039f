const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}'];

const serverZone = {
  target: ['./index.ts', './src', './dev', './test'],
  from: './server',
  message: 'The app knows the server only through src/services/generated.',
};

const productionZones = [
  {
    target: ['./index.ts', './src'],
    from: ['./dev', './test', './e2e', './scripts'],
    message: 'Production code imports no development or test code.',
  },
  {
    target: ['./src/screens', './src/components'],
    from: './src/services',
    except: ['./apiError.ts', './apiTypes.ts', './generated'],
    message: 'Screens and components reach services through hooks.',
  },
  {
    target: ['./src/screens', './src/components'],
    from: './src/contexts/ApiContext.ts',
    message: 'Only hooks call the API.',
  },
  {
    target: ['./src/components', './src/hooks', './src/contexts'],
    from: './src/screens',
    message: 'Only navigators and other screens import screens.',
  },
  {
    target: ['./src/services', './src/utils'],
    from: ['./src/screens', './src/components', './src/hooks', './src/contexts'],
    message: 'Services and utilities do not depend on React code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '**/generated',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/no-restricted-paths': ['error', { zones: [serverZone] }],
      'max-lines': ['error', 300],
      // TypeScript checks these, and they would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [serverZone, ...productionZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import from lucide-react-native/icons/<name>, or every icon is bundled.',
        },
        { name: 'date-fns', message: 'Import from date-fns/<name>, or every function is bundled.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'What a browser cannot do is an adapter that dev/ passes in.',
        },
      ],
    },
  },
  {
    files: ['dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixture callback is named use, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
