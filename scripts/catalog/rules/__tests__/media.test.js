import fs from 'node:fs';
import path from 'node:path';
import {buildCatalogMedia} from '../../../media/buildCatalogMedia';
import {
  createCatalog,
  createPhrase,
  setUpTemporaryProject,
  writeCatalog,
} from '../../__tests__/fixtures';
import {
  BUNDLED_MEDIA_MODULE_PATH,
  MANIFEST_PATH,
  writeProjectFile,
} from '../../projectFiles';
import {checkMedia} from '../media';

jest.mock('../../../audio/renderClip');

const project = setUpTemporaryProject();
const catalog = createCatalog();

beforeEach(async () => {
  writeCatalog(project, catalog);
  await buildCatalogMedia(project);
});

test('accepts freshly built media', () => {
  expect(checkMedia(catalog, project)).toEqual([]);
});

test('reports a missing clip', () => {
  fs.rmSync(path.join(project.rootDirectory, 'media/word_colors_01.mp3'));

  expect(checkMedia(catalog, project)).toEqual([
    'word_colors_01 (audioKey): media/word_colors_01.mp3 is missing',
  ]);
});

test('reports a missing picture', () => {
  fs.rmSync(
    path.join(project.rootDirectory, 'media/word_colors_01_image.webp'),
  );

  expect(checkMedia(catalog, project)).toEqual([
    'word_colors_01_image (imageKey): media/word_colors_01_image.webp is missing',
  ]);
});

test('reports a clip as stale after its romanization changes', () => {
  const phrases = [createPhrase({roman: 'āp kaisī haiṅ?'})];

  expect(checkMedia(createCatalog({phrases}), project)).toEqual([
    'phrase_greetings_01 (audioKey): assets/media/phrase_greetings_01.mp3 is stale',
  ]);
});

test('accepts a clip after only its English changes', () => {
  const phrases = [createPhrase({english: 'How do you do?'})];

  expect(checkMedia(createCatalog({phrases}), project)).toEqual([]);
});

test('reports a picture as stale after its recipe changes', () => {
  project.pictures.getPictureSource = () => 'edited recipe';

  expect(checkMedia(catalog, project)).toEqual([
    'word_colors_01_image (imageKey): media/word_colors_01_image.webp is stale',
  ]);
});

test('reports a word without a picture recipe', () => {
  project.pictures.getPictureSource = () => {
    throw new Error('No recipe');
  };

  expect(checkMedia(catalog, project)).toEqual([
    'word_colors_01_image (imageKey): No recipe',
  ]);
});

test('reports a manifest key without an item', () => {
  expect(checkMedia(createCatalog({words: []}), project)).toContain(
    `${MANIFEST_PATH}: orphaned key word_colors_01`,
  );
});

test('reports a file without a manifest entry', () => {
  writeProjectFile(project.rootDirectory, MANIFEST_PATH, '{}');

  expect(checkMedia(catalog, project)).toContain(
    'word_colors_01 (audioKey): media/word_colors_01.mp3 has no manifest entry',
  );
});

test.each([
  ['an orphaned file', 'media/old.mp3', 'media/old.mp3: orphaned file'],
  [
    'a premium clip in the app bundle',
    'assets/media/word_colors_01.mp3',
    'assets/media/word_colors_01.mp3: orphaned file',
  ],
  [
    'a modified clip',
    'media/word_colors_01.mp3',
    'media/word_colors_01.mp3 differs from its manifest entry',
  ],
  [
    'a recording that is not built yet',
    'recordings/word_colors_01.wav',
    'media/word_colors_01.mp3 is stale',
  ],
  [
    'a recording with an unknown key',
    'recordings/red.wav',
    'recordings/red.wav: unknown audioKey',
  ],
  [
    'a modified require map',
    BUNDLED_MEDIA_MODULE_PATH,
    BUNDLED_MEDIA_MODULE_PATH,
  ],
])('reports %s', (_, filePath, expectedError) => {
  writeProjectFile(project.rootDirectory, filePath, 'content');

  expect(checkMedia(catalog, project)).toEqual([
    expect.stringContaining(expectedError),
  ]);
});
