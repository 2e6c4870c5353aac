import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**/*.{ts,tsx}', 'e2e/**/*.{ts,tsx}'];
const APP_NAMES = ['mobile', 'server', 'web'];
const WORKSPACE_PATHS = ['packages/core', ...APP_NAMES.map((appName) => `apps/${appName}`)];

const IMPORT_ZONES = [
  { target: 'packages/core', from: 'apps', message: 'core must not import an app.' },
  ...APP_NAMES.map((appName) => ({
    target: `apps/${appName}`,
    from: 'apps',
    except: [`./${appName}`],
    message: 'An app must not import another app. Move shared code to core.',
  })),
  ...WORKSPACE_PATHS.map((workspacePath) => ({
    target: `${workspacePath}/src`,
    from: [`${workspacePath}/dev`, `${workspacePath}/test`],
    message: 'src/ must not import dev/ or test/.',
  })),
  {
    target: [...APP_NAMES.map((appName) => `apps/${appName}/src`), 'apps/mobile/index.ts'],
    from: [
      'packages/core/dev',
      'packages/core/test',
      'apps/mobile/dev',
      'apps/mobile/test',
      'bench',
      'e2e',
      'scripts',
    ],
    message: 'Production code must not import development or test code.',
  },
  {
    target: ['app', 'database', 'features', 'runtime', 'services', 'ui'].map(
      (name) => `apps/mobile/src/${name}`,
    ),
    from: 'apps/mobile/src/adapters',
    message: 'Only entry points import adapters. Import the service interface instead.',
  },
  {
    target: ['database', 'services', 'ui'].map((name) => `apps/mobile/src/${name}`),
    from: ['apps/mobile/src/features', 'apps/mobile/src/runtime'],
    message: 'A shared layer must not import a feature or the runtime.',
  },
];

const MISSING_IN_HERMES = ['toSorted', 'toHuman', 'withResolvers'].map((property) => ({
  property,
  message: 'It is missing or throws in the phone runtime.',
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'apps/mobile/ios',
    'apps/mobile/android',
    'screenshots',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  eslint.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ extensions: ['.ts', '.tsx', '.ios.ts', '.ios.tsx', '.js'] }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/{mobile,web}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/{src,dev}/**', 'packages/core/{src,dev}/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|react|expo)', message: 'core has no I/O and no React.' }] },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from the dev entry point.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ targets iOS and Android only.',
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'React Native renders a string only inside a Text component.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      'jest/no-disabled-tests': 'error',
      // A test beside its source imports stand-ins and test support.
      'import-x/no-restricted-paths': 'off',
    },
  },
);
