const {readdirSync} = require('node:fs');
const path = require('node:path');

const js = require('@eslint/js');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNativeA11y = require('eslint-plugin-react-native-a11y');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Directories of src/, highest layer first. None imports from a higher layer. */
const LAYERS = [
  ['screens'],
  ['modals', 'components', 'hooks'],
  ['atoms', 'offline'],
  ['api', 'services', 'i18n', 'theme'],
  ['models'],
  ['generated', 'utils'],
];
const UI_DIRECTORIES = LAYERS.slice(0, 2).flat();
const NON_UI_DIRECTORIES = LAYERS.slice(2).flat();

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const toSourcePaths = directories => directories.map(name => `src/${name}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer must not import from a higher one.',
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map(
  name => ({
    target: `src/screens/${name}`,
    from: 'src/screens',
    except: [name],
    message: 'A screen must not import from another screen.',
  }),
);

const importZones = [
  ...layerZones,
  ...screenZones,
  {
    target: toSourcePaths(NON_UI_DIRECTORIES),
    from: 'src/navigation',
    message: 'Only the UI layers know the navigation types.',
  },
  {
    target: ['App.tsx', 'src/!(services)/**'],
    from: 'src/services/native',
    message: 'Only an entry point creates native adapters. Call useServices.',
  },
  {
    target: ['index.js', 'registerApp.tsx', 'App.tsx', 'src'],
    from: ['dev', 'e2e', 'scripts', 'server', 'test'],
    message: 'The app must not import development, test or server code.',
  },
  {
    target: 'server/src',
    from: ['server/benchmarks', 'server/dev', 'server/test', 'src'],
    message: 'The server must not import development, test or app code.',
  },
];

const ICON_BARREL_RESTRICTION = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>; the barrel bundles every icon.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {paths: [ICON_BARREL_RESTRICTION], patterns},
  ],
});

module.exports = typescript.config(
  {
    ignores: [
      'android/',
      'ios/',
      'vendor/',
      '**/build/',
      '**/coverage/',
      '**/generated/',
      'playwright-report/',
      'server/data/',
      'server/dist/',
    ],
  },
  js.configs.recommended,
  {
    linterOptions: {noInlineConfig: true},
    plugins: {'import-x': importX, 'simple-import-sort': simpleImportSort},
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: path.join(__dirname, 'tsconfig.json'),
        }),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'import-x/no-duplicates': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // Libraries such as React Navigation are typed by extending an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      ...restrictImports(),
    },
  },
  {
    files: ['*.tsx', '{src,dev,test}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    plugins: {'react-native-a11y': reactNativeA11y},
    rules: {
      ...reactNativeA11y.configs.all.rules,
      // A hint is for the few controls whose label does not tell the result.
      'react-native-a11y/has-accessibility-hint': 'off',
    },
  },
  {
    files: [
      'index.js',
      'registerApp.tsx',
      'App.tsx',
      '{src,server/src}/**/*.{ts,tsx}',
    ],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {basePath: __dirname, zones: importZones},
      ],
    },
  },
  {
    files: ['index.js', 'registerApp.tsx', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'import-x/no-nodejs-modules': 'error'},
  },
  {
    files: [`src/{${UI_DIRECTORIES.join()}}/**/*.{ts,tsx}`],
    rules: restrictImports({
      group: ['**/navigation/*'],
      allowTypeImports: true,
      message: 'The navigator imports the screens, so import only its types.',
    }),
  },
  {
    files: ['src/models/**/*.ts'],
    rules: restrictImports({
      group: ['*react*', 'jotai', 'nativewind'],
      message: 'Models are pure rules, free of React and React Native.',
    }),
  },
);
