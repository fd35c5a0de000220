const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const AREAS = require('./server/areas.json');

/** Layers of src/, highest first. A module imports only from its own layer and the layers below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['offline'],
  ['api'],
  ['stores', 'services'],
  ['utils', 'theme'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((higherDirectory) => ({
      target: layer,
      from: higherDirectory,
      // Every layer may use the generated API types.
      except: ['./generated'],
      message: 'Imports run from higher layers to lower layers; see LAYERS in eslint.config.js.',
    })),
);

/** Within a layer, an area imports only from the areas before it, so that areas form no cycle. */
const areaZones = ['./src/screens', './src/hooks'].flatMap((layer) =>
  AREAS.map((area, index) => ({
    target: [`${layer}/*.ts`, ...AREAS.slice(0, index).map((lowerArea) => `${layer}/${lowerArea}/**`)],
    from: `${layer}/${area}/**`,
    message: 'An area imports only from the areas before it in server/areas.json.',
  })),
);

const componentZone = {
  target: './src/components',
  from: ['./src/hooks', './src/offline', './src/api'],
  message: 'The design system takes its data as props.',
};

const NON_RELEASE_PATHS = ['./dev', './server', './test', './e2e'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [{ target: '.', from: './server' }] }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import from date-fns/<function>. The root loads about 300 modules.' },
      ],
      // The type checker covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...areaZones, componentZone, { target: '.', from: NON_RELEASE_PATHS }] },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a service from dev/ instead.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ targets phones. Pass a browser stand-in from dev/ instead.',
        },
        {
          selector:
            "CatchClause[param=null], CallExpression[callee.property.name='catch'] > :function[params.length=0]",
          message: 'Pass the caught error to reportError.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=/^ +$/]',
          message: 'React Native renders a string only inside a text component.',
        },
      ],
    },
  },
  {
    // The lint configuration reads the list of areas.
    files: ['eslint.config.js'],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    // The Services interface names a stand-in component by its props type.
    files: ['src/services/services.ts'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [{ target: '.', from: NON_RELEASE_PATHS }] }] },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixture callback is named `use`, which this rule reads as React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
