const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only the layers that follow it.
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'domain'];

const GEOCODING_IMPORTS = {
  name: 'expo-location',
  importNames: ['geocodeAsync', 'reverseGeocodeAsync'],
  message: 'Geocoding sends the position off the device. Use the bundled gazetteer.',
};

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|scripts)/|^@test/|^@neaps/',
  message: 'Production code imports nothing from dev/, test/ or scripts/.',
};

const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react|nativewind|zustand|axios)',
  message: 'domain/ imports no React and does no I/O.',
};

function restrictImports(patterns) {
  return ['error', { paths: [GEOCODING_IMPORTS], patterns: [DEVELOPMENT_IMPORTS, ...patterns] }];
}

function createLayerConfig(layer, index) {
  const outerLayers = {
    regex: `^(@|\\.\\.(/\\.\\.)*)/(${LAYERS.slice(0, index).join('|')})/`,
    message: `Imports point one way: ${LAYERS.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': restrictImports([
        ...(index > 0 ? [outerLayers] : []),
        ...(layer === 'domain' ? [UI_IMPORTS] : []),
      ]),
    },
  };
}

const MISSING_ON_HERMES = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'assets/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    // tsc resolves these, and the rules parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      // React Navigation's route types are declared by extending an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js', 'test/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': restrictImports([]),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="expo-haptics"]',
          message: 'Use services/haptics, which works without the VIBRATE permission.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: MISSING_ON_HERMES },
        { name: '__DEV__', message: 'Hand development behavior in from dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { property: 'throwIfAborted', message: MISSING_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'ListFormat', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'PluralRules', message: MISSING_ON_HERMES },
      ],
    },
  },
  { files: ['src/services/haptics.ts'], rules: { 'no-restricted-syntax': 'off' } },
  ...LAYERS.map(createLayerConfig),
]);
