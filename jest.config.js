const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'nanoid',
  'p-queue',
  'p-timeout',
  'standard-navigation',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createPlatformProject = platform => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/src/domain/'],
  // jest-expo maps every clip to the same value, whereas this transformer keeps its path.
  transform: {
    '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  testTimeout: 120000,
  // A worker retains memory from each whole-app test file that it has run.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/domain,scripts,plugins}/**/*.test.js'],
      testPathIgnorePatterns: ['\\.media\\.test\\.js$'],
    },
  ],
};
