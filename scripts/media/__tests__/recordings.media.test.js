import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {measureLevels} from '../../audio/__tests__/measureLevels';
import {
  createCatalogWithPhrase,
  setUpTemporaryProject,
  writeCatalog,
} from '../../catalog/__tests__/fixtures';
import {writeProjectFile} from '../../catalog/projectFiles';
import {buildCatalogMedia} from '../buildCatalogMedia';
import {readBuildState} from '../buildState';

const RECORDING_PATH = 'recordings/phrase_greetings_01.wav';
const CLIP_PATH = 'assets/media/phrase_greetings_01.mp3';

const project = setUpTemporaryProject();
const readManifestEntry = () =>
  readBuildState(project.rootDirectory).manifest.phrase_greetings_01;

/** Returns a 3 s WAV file that is silent except for a tone in its middle second. */
const createWav = ({
  sampleRate = 44100,
  channelCount = 1,
  codec = 'pcm_s16le',
  amplitude = 0.5,
} = {}) => {
  const source = `aevalsrc='${amplitude}*sin(440*2*PI*t)*between(t,1,2)':s=${sampleRate}:d=3`;
  const args = `-v error -f lavfi -i ${source} -ac ${channelCount} -c:a ${codec} -f wav pipe:1`;
  return execFileSync('ffmpeg', args.split(' '), {maxBuffer: Infinity});
};

const buildWithRecording = (content, filePath = RECORDING_PATH) => {
  writeProjectFile(project.rootDirectory, filePath, content);
  return buildCatalogMedia(project);
};

beforeEach(async () => {
  writeCatalog(project, createCatalogWithPhrase());
  await buildCatalogMedia(project);
});

test('a recording replaces the synthesized clip', async () => {
  await buildWithRecording(createWav());

  expect(readManifestEntry().isSynthesized).toBe(false);
});

test.each([
  {sampleRate: 8000, channelCount: 1, codec: 'pcm_s16le'},
  {sampleRate: 16000, channelCount: 2, codec: 'pcm_s16le'},
  {sampleRate: 22050, channelCount: 1, codec: 'pcm_s16le'},
  {sampleRate: 44100, channelCount: 1, codec: 'pcm_s16le'},
  {sampleRate: 44100, channelCount: 2, codec: 'pcm_s16le'},
  {sampleRate: 48000, channelCount: 1, codec: 'pcm_s24le'},
  {sampleRate: 48000, channelCount: 2, codec: 'pcm_s24le'},
  {sampleRate: 96000, channelCount: 2, codec: 'pcm_f32le'},
])(
  'trims and pads $codec at $sampleRate Hz with $channelCount channels',
  async format => {
    await buildWithRecording(createWav(format));

    // 1 s of tone and 200 ms of padding.
    expect(readManifestEntry().durationMs / 1000).toBeCloseTo(1.2, 1);
    expect(readManifestEntry().isSynthesized).toBe(false);
  },
);

test.each([0.02, 0.95])(
  'levels a recording with amplitude %d to -19 dB RMS',
  async amplitude => {
    await buildWithRecording(createWav({amplitude}));

    const {rmsDb} = await measureLevels(
      path.join(project.rootDirectory, CLIP_PATH),
    );
    expect(Math.abs(rmsDb + 19)).toBeLessThan(1);
    expect(readManifestEntry().isSynthesized).toBe(false);
  },
);

test('deleting a recording restores the synthesized clip', async () => {
  const synthesizedEntry = readManifestEntry();
  await buildWithRecording(createWav());
  fs.rmSync(path.join(project.rootDirectory, RECORDING_PATH));

  await buildCatalogMedia(project);

  expect(readManifestEntry()).toEqual(synthesizedEntry);
});

test('names a silent recording', async () => {
  const {errors} = await buildWithRecording(createWav({amplitude: 0}));

  expect(errors).toEqual([
    expect.stringContaining(`${RECORDING_PATH}: audio is silent`),
  ]);
});

test.each(['', 'not audio'])(
  'names an unreadable recording containing "%s"',
  async content => {
    const {errors} = await buildWithRecording(content);

    expect(errors).toEqual([
      expect.stringContaining(`${RECORDING_PATH}: unreadable audio`),
    ]);
  },
);

test('a failed recording keeps the previous clip', async () => {
  const previousEntry = readManifestEntry();

  await buildWithRecording('not audio');

  expect(readManifestEntry()).toEqual(previousEntry);
});

test('names a recording with an unknown key', async () => {
  const {errors} = await buildWithRecording(
    createWav(),
    'recordings/hello.wav',
  );

  expect(errors).toEqual([
    expect.stringContaining('recordings/hello.wav: unknown audioKey'),
  ]);
});
