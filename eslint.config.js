const {readdirSync} = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers listed after it.
const LAYERS = [
  ['features'],
  ['components', 'hooks'],
  ['controllers'],
  ['store'],
  ['domain'],
  ['catalog'],
  ['theme', 'config'],
].map(names => names.map(name => `./src/${name}`));

const IO_MODULES = [
  'expo-audio',
  'expo-speech',
  'expo-file-system',
  'expo-network',
  '@react-native-async-storage/async-storage',
];

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer may import only lower layers.',
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map(name => ({
  target: `./src/features/${name}`,
  from: './src/features',
  except: [`./${name}`],
  message: 'Move code that two features share to a lower layer.',
}));

const hermesRestrictions = [
  {object: 'Intl', property: 'Segmenter'},
  {property: 'toSorted'},
  {property: 'throwIfAborted'},
].map(entry => ({...entry, message: 'React Native does not implement it.'}));

const purityRestrictions = [
  {object: 'Date', property: 'now', message: 'Take `now` as a parameter.'},
  {
    object: 'Math',
    property: 'random',
    message: 'Take `random` as a parameter.',
  },
];

module.exports = [
  {ignores: ['**/dist/', '**/.expo/', 'coverage/', 'playwright-report/']},
  ...expoConfig,
  {
    files: ['**/*.config.js', '{scripts,plugins,e2e,benchmark}/**'],
    languageOptions: {globals: globals.node},
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            {
              target: [...LAYERS.flat(), './App.js'],
              from: './src/services',
              message: 'Receive services as arguments.',
            },
            {
              target: ['./src', './App.js', './index.js'],
              from: ['./dev', './test'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.js', 'App.js'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message:
                'Import @expo/vector-icons/Ionicons: the barrel bundles every icon font.',
            },
          ],
          patterns: [
            {group: IO_MODULES, message: 'Only src/services performs I/O.'},
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react*', 'expo*', ...IO_MODULES]},
      ],
      'no-restricted-properties': [
        'error',
        ...hermesRestrictions,
        ...purityRestrictions,
      ],
    },
  },
];
