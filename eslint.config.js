const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const NETWORK_MESSAGE = 'Tallyroo makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

/** Directories of src/, from the top layer down. A layer imports only those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'contexts', 'services', 'storage', 'lib'];
const REACT_FREE_LAYERS = ['storage', 'lib'];

const RESTRICTED_PACKAGES = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Linking', 'Networking'], message: NETWORK_MESSAGE },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name> (bundle size).',
  },
  { name: 'date-fns', message: 'Import date-fns/<function> (bundle size).' },
  { name: 'zod', message: 'Import zod/v3 (bundle size).' },
];
const DEVELOPMENT_IMPORTS = {
  regex: '^\\.[./]*/(dev|test|e2e|bench|scripts)/',
  message: 'The release must build without development code.',
};
const REACT_IMPORTS = {
  regex: '^(react|expo|@react)',
  message: 'This layer must run without React or a device.',
};
const FEATURE_IMPORTS = {
  regex: '^\\.\\./[a-z]|/lib/tax/',
  message: 'UI primitives must not depend on features or tax rules.',
};

function createImportRule(patterns) {
  const options = { paths: RESTRICTED_PACKAGES, patterns: [DEVELOPMENT_IMPORTS, ...patterns] };
  return { 'no-restricted-imports': ['error', options] };
}

function listLayerPatterns(layer) {
  const higherLayers = ['App', ...LAYERS.slice(0, LAYERS.indexOf(layer))];
  const upwardImports = {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})(/|$)`,
    caseSensitive: true,
    message: `src/${layer} must not import a higher layer.`,
  };
  return REACT_FREE_LAYERS.includes(layer) ? [upwardImports, REACT_IMPORTS] : [upwardImports];
}

module.exports = [
  { ignores: ['build/', 'coverage/', 'android/', 'ios/', '**/.expo/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['App.jsx', '{src,dev}/**/*.{js,jsx}'], ...reactHooks.configs.flat.recommended },
  { ignores: ['src/**'], languageOptions: { globals: globals.node } },
  { files: ['{dev,e2e,bench}/**/*.{js,jsx,mjs}'], languageOptions: { globals: globals.browser } },
  { files: ['test/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'],
    languageOptions: {
      globals: {
        clearTimeout: 'readonly',
        requestAnimationFrame: 'readonly',
        setTimeout: 'readonly',
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: {
      ...createImportRule([]),
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...['crypto', 'Iterator'].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'downloadFileAsync', 'createDownloadTask', 'upload'].map(
          property => ({ property, message: NETWORK_MESSAGE }),
        ),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'toISOString', message: 'Dates are local. Use toIsoDate from lib/dates.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator first.',
        },
        {
          selector:
            'ObjectExpression:has(> [key.name="flexBasis"]):has(> [key.name="flexGrow"]) > [key.name="flexShrink"]',
          message:
            'Yoga ignores the flexBasis of a sole child that both grows and shrinks, so its row never wraps. Omit flexShrink.',
        },
      ],
    },
  },
  ...LAYERS.map(layer => ({
    files: [`src/${layer}/**/*.{js,jsx}`],
    rules: createImportRule(listLayerPatterns(layer)),
  })),
  {
    files: ['src/components/ui/*.{js,jsx}'],
    rules: createImportRule([...listLayerPatterns('components'), FEATURE_IMPORTS]),
  },
];
