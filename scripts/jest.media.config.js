// These tests run espeak-ng and ffmpeg, so they are not part of `npm test`.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/scripts'],
  testEnvironment: 'node',
  testMatch: ['**/*.media.test.js'],
  testTimeout: 120000,
  transformIgnorePatterns: ['/node_modules/(?!p-queue|p-timeout)'],
};
