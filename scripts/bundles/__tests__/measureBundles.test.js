import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {measureBundles} from '../measureBundles';

const EXPORTED_FILES = {
  'metadata.json': JSON.stringify({
    fileMetadata: {
      ios: {bundle: 'ios.hbc', assets: [{path: 'clip'}, {path: 'font'}]},
      android: {
        bundle: 'android.hbc',
        assets: [{path: 'clip'}, {path: 'clip'}],
      },
    },
  }),
  'ios.hbc': Buffer.alloc(100),
  'ios.hbc.map': JSON.stringify({sources: ['/index.js']}),
  'android.hbc': Buffer.alloc(200),
  'android.hbc.map': JSON.stringify({sources: ['/index.js']}),
  clip: Buffer.alloc(10),
  font: Buffer.alloc(20),
};

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));
  for (const [fileName, contents] of Object.entries(EXPORTED_FILES)) {
    writeFileSync(path.join(outputDirectory, fileName), contents);
  }
});

afterEach(() => rmSync(outputDirectory, {recursive: true}));

test('measures the bytecode, assets and modules of a platform', () => {
  expect(measureBundles(outputDirectory)[0]).toEqual({
    platform: 'ios',
    bytecodeBytes: 100,
    assetBytes: 30,
    assetCount: 2,
    modulePaths: ['/index.js'],
  });
});

test('counts a repeated asset once', () => {
  expect(measureBundles(outputDirectory)[1]).toMatchObject({
    platform: 'android',
    assetBytes: 10,
    assetCount: 1,
  });
});

test('throws when a source map is missing', () => {
  rmSync(path.join(outputDirectory, 'ios.hbc.map'));
  expect(() => measureBundles(outputDirectory)).toThrow('ios.hbc.map');
});
