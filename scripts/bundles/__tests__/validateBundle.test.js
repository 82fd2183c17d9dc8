import {
  MAX_ASSET_BYTES,
  MAX_BYTECODE_BYTES,
  validateBundle,
} from '../validateBundle';

const BUNDLE = {
  platform: 'ios',
  assetBytes: MAX_ASSET_BYTES,
  bytecodeBytes: MAX_BYTECODE_BYTES,
  modulePaths: ['/index.js'],
};

const validateWithModule = modulePath =>
  validateBundle({...BUNDLE, modulePaths: ['/index.js', modulePath]});

test('accepts a bundle at both size limits', () => {
  expect(validateBundle(BUNDLE)).toEqual([]);
});

test.each([
  [{bytecodeBytes: 5.6e6}, 'ios: bytecode size 5.60 MB exceeds 5.50 MB'],
  [{assetBytes: 6.1e6}, 'ios: asset size 6.10 MB exceeds 6.00 MB'],
])('rejects %j', (sizes, expectedError) => {
  expect(validateBundle({...BUNDLE, ...sizes})).toEqual([expectedError]);
});

test.each(['/dev/fakeBilling.js', '/media/phrase_travel_01.mp3'])(
  'rejects %s',
  modulePath => {
    expect(validateWithModule(modulePath)).toEqual([
      `ios: ${modulePath} must not be bundled`,
    ]);
  },
);

test.each([
  '/assets/media/phrase_greetings_01.mp3',
  '/node_modules/library/dev/index.js',
])('accepts %s', modulePath => {
  expect(validateWithModule(modulePath)).toEqual([]);
});

test('rejects a source map whose paths have another format', () => {
  expect(validateBundle({...BUNDLE, modulePaths: ['index.js']})).toEqual([
    'ios: the source map does not list /index.js',
  ]);
});
