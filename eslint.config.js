import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const SOURCE = ['{core,server,app,dev}/src/**/*.{ts,tsx}', 'bench/**/*.ts'];
const TESTS = ['**/*.{test,spec}.{ts,tsx}'];

const folder = name => `^[./]+/(.*/)?(${name})(/|$)`;
const workspace = name => `^@kwian/(${name})|^[./]+/(${name})/src/`;

const never = {
  tooling: {
    regex: `^@kwian/dev|${folder('dev|test|e2e|bench')}`,
    message: 'Shipped code takes its stand-ins as arguments.',
  },
  app: { regex: workspace('app'), message: 'Share code through core.' },
  server: { regex: workspace('server'), message: 'Share code through core.' },
  node: { regex: '^node:', message: 'This code runs on the phone.' },
  react: {
    regex: '^(react|axios|socket\\.io)',
    message: 'core does no I/O and draws nothing.',
  },
  data: {
    regex:
      '^[./]+/data/(api|network|device|createServices)|^(axios|socket\\.io)',
    message: 'Depend on the interface in domain/.',
  },
  presentation: {
    regex: folder('presentation'),
    message: 'Depend on domain/.',
  },
  deviceLibraries: {
    regex:
      '^(@dr.pogodin/|@notifee/|@react-native-async-storage/|@react-native-community/|' +
      'react-native-(compressor|config|image-picker|keyboard-controller|keychain|maps|permissions|reanimated|share|worklets)$)',
    message: 'Only data/device talks to the phone.',
  },
  deviceAdapters: {
    regex: '^\\.\\.?/device/',
    message: 'Only the phone entries hand in the device adapters.',
  },
  coop: {
    regex: '^[./]+/(.*/)?(coop/|Coop(App|Navigation)$)',
    message: "The buyers' app holds no co-op screens.",
  },
  timezonePlugin: {
    regex: '^dayjs/plugin/timezone',
    message: 'It misreads dates on Hermes. Use core/format/time.',
  },
  iconBarrel: {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import icons one by one; the whole set adds 1.9 MB.',
  },
};

const onThePhone = [
  never.server,
  never.node,
  never.timezonePlugin,
  never.iconBarrel,
];
const inScreens = [...onThePhone, never.data, never.deviceLibraries];

/** Each group of the server imports only the groups that follow it. */
const SERVER_GROUPS = [
  'cli',
  'admin',
  'sockets',
  'offers',
  'auctions',
  'orders',
  'symbols',
  'members',
  'services',
  'platform',
];

const serverImportOrder = SERVER_GROUPS.map((group, index) => [
  `server/src/${group}/**`,
  [
    never.app,
    {
      regex: `^(\\.\\./)+(createServer|${SERVER_GROUPS.slice(0, index).join('|')})(/|$)`,
      message: `${group}/ may import only the groups after it in SERVER_GROUPS.`,
    },
  ],
]);

/** What each part may not import. A later row replaces an earlier one. */
const IMPORT_DIRECTION = {
  'core/src/**': [...onThePhone, never.app, never.react],
  'server/src/**': [never.app],
  ...Object.fromEntries(serverImportOrder),
  'app/index.js': [...onThePhone, never.coop],
  'app/index.coop.js': onThePhone,
  'app/src/domain/**': [...inScreens, never.presentation],
  'app/src/data/**': [
    ...onThePhone,
    never.presentation,
    never.deviceLibraries,
    never.deviceAdapters,
  ],
  'app/src/data/device/**': [...onThePhone, never.presentation],
  'app/src/presentation/**': [...inScreens, never.coop],
  'app/src/presentation/{screens/coop/**,CoopApp.tsx,navigation/CoopNavigation.*}':
    inScreens,
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/build/',
    'app/ios/Pods/',
    'dev/.data/',
    'test-results/',
  ]),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [ts.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{app,dev}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{core,server}/src/**', 'app/src/presentation/**'],
    ignores: [...TESTS, 'server/src/platform/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: "Read the market's clock.",
        },
      ],
    },
  },
  {
    // The `lib` of app/tsconfig.json keeps out the rest of what Hermes lacks.
    files: ['{core,app}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          property: 'PluralRules',
          message: 'Hermes lacks it.',
        },
      ],
    },
  },
  Object.entries(IMPORT_DIRECTION).map(([files, patterns]) => ({
    files: [files],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [never.tooling, ...patterns].map(pattern => ({
            ...pattern,
            caseSensitive: true,
          })),
        },
      ],
    },
  })),
);
