import { fixupConfigRules } from '@eslint/compat';
import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import prettier from 'eslint-config-prettier';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**'];

/** Holds the direction of imports that docs/architecture.md describes. */
function forbidImports(files, regex, message, ignores = []) {
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex, message, allowTypeImports: true }] },
      ],
    },
  };
}

/** From the top. Each imports only from the floors below its own, types included. */
const SERVER_FLOORS = [
  ['live'],
  ['server.ts'],
  ['api', 'office'],
  ['workers'],
  ['context.ts'],
  ['settings.ts'],
  ['alarms'],
  ['books', 'deletion'],
  ['counter'],
  ['history'],
  ['orders', 'deposits'],
  ['bills'],
  ['fulfilment', 'payments', 'staff'],
  ['accounts', 'catalogue'],
  ['ledger', 'alerts'],
  ['db'],
  ['suppliers', 'banks', 'sms'],
  ['sheets'],
  ['util'],
];

const FLOOR_ZONES = SERVER_FLOORS.flatMap((floor, level) =>
  floor.map((name) => ({
    target: `server/src/${name}`,
    from: 'server/src',
    except: [name, ...SERVER_FLOORS.slice(level + 1).flat()],
    message: `${name} may import only from the floors below it.`,
  }))
);

const NATIVE_SERVICES =
  '^(axios|react-native-(keychain|share|uuid)|@react-native-(async-storage|clipboard|firebase)/|@react-native-community/netinfo)';

export default defineConfig([
  {
    ignores: [
      '**/dist/',
      '.data/',
      'test-results/',
      'app/android/',
      'app/ios/',
    ],
  },
  {
    ignores: ['app/**', 'browser/src/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/**', 'browser/src/**'].map((folder) => [
      folder,
      '**/*.{js,ts,tsx}',
    ]),
    extends: fixupConfigRules(reactNative),
    rules: { 'react/react-in-jsx-scope': 'off', 'no-void': 'off' },
  },
  {
    files: ['app/**/*.js'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { requireConfigFile: false },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{server,sandbox,cli}/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['{server,sandbox,cli}/**/*.ts'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts'] })],
    },
    rules: {
      'import-x/no-cycle': [
        'error',
        { ignoreExternal: true, includeTypes: true },
      ],
      'import-x/no-restricted-paths': ['error', { zones: FLOOR_ZONES }],
    },
  },
  {
    files: ['server/src/{api,office}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'selectFrom',
          'insertInto',
          'updateTable',
          'deleteFrom',
          'where',
        ].map((property) => ({
          property,
          message: 'A way in calls a use case, and holds no query.',
        })),
      ],
    },
  },
  forbidImports(
    ['contract/**/*.ts'],
    '^[^.]',
    'The contract ships in the app, so it imports nothing.'
  ),
  forbidImports(
    ['server/**/*.ts'],
    '/(sandbox|cli|app|browser)/',
    'The server does not know what wraps it.'
  ),
  forbidImports(
    ['app/src/**/*.{ts,tsx}'],
    NATIVE_SERVICES,
    'Only services touch axios or a native module.',
    ['app/src/services/**']
  ),
  forbidImports(
    ['app/src/App.tsx', 'app/src/components/**/*.{ts,tsx}'],
    `${NATIVE_SERVICES}|/(services|stores)(/|$)`,
    'Screens use hooks; hooks use stores and services.',
    ['app/src/components/*/hooks/**']
  ),
  prettier,
]);
