import fs from 'node:fs';
import path from 'node:path';
import {getItemMediaKeys} from '../../../src/catalog/mediaKeys';
import {
  createCatalog,
  createPhrase,
  createVariant,
  createWord,
  setUpTemporaryProject,
  writeCatalog,
} from '../../catalog/__tests__/fixtures';
import {
  BUNDLED_MEDIA_MODULE_PATH,
  listProjectFiles,
  readTextFile,
} from '../../catalog/projectFiles';
import {buildCatalogMedia} from '../buildCatalogMedia';
import {readBuildState} from '../buildState';

jest.mock('../../audio/renderClip');

const project = setUpTemporaryProject();
const readManifest = () => readBuildState(project.rootDirectory).manifest;

beforeEach(() => writeCatalog(project, createCatalog()));

test('builds exactly the keys that the app requests', async () => {
  const phrase = createPhrase({femaleListenerVariant: createVariant()});
  writeCatalog(project, createCatalog({phrases: [phrase]}));

  await buildCatalogMedia(project);

  expect(Object.keys(readManifest())).toEqual(
    [phrase, createWord()].flatMap(getItemMediaKeys).sort(),
  );
});

test('writes only free media to assets/media', async () => {
  await buildCatalogMedia(project);

  expect(listProjectFiles(project.rootDirectory, 'assets/media')).toEqual([
    'assets/media/phrase_greetings_01.mp3',
  ]);
});

test('requires only free media in the bundled module', async () => {
  await buildCatalogMedia(project);

  const source = readTextFile(project.rootDirectory, BUNDLED_MEDIA_MODULE_PATH);
  expect(source.match(/require\(.*\)/g)).toEqual([
    "require('../../assets/media/phrase_greetings_01.mp3')",
  ]);
});

test('records only bytes and md5 for a picture', async () => {
  project.pictures.renderPicture = async () => Buffer.from('abc');

  await buildCatalogMedia(project);

  expect(readManifest().word_colors_01_image).toEqual({
    bytes: 3,
    md5: '900150983cd24fb0d6963f7d28e17f72',
  });
});

test('builds only the given categories', async () => {
  const {builtKeys} = await buildCatalogMedia(project, ['phrase_greetings']);

  expect(builtKeys).toEqual(['phrase_greetings_01']);
});

test('rejects an unknown category id', async () => {
  const {errors} = await buildCatalogMedia(project, ['phrase_greeting']);

  expect(errors).toEqual(['phrase_greeting: unknown category id']);
});

describe('with an invalid romanization', () => {
  beforeEach(() =>
    writeCatalog(project, createCatalog({words: [createWord({roman: 'wāl'})]})),
  );

  test('names the key that failed', async () => {
    const {errors} = await buildCatalogMedia(project);

    expect(errors).toEqual([
      'word_colors_01: "w" in "wāl" is outside the romanization scheme',
    ]);
  });

  test('still builds the other keys', async () => {
    await buildCatalogMedia(project);

    expect(readManifest()).toHaveProperty('word_colors_01_example_2');
  });
});

describe('after a full build', () => {
  beforeEach(() => buildCatalogMedia(project));

  test('builds nothing when no source changed', async () => {
    expect((await buildCatalogMedia(project)).builtKeys).toEqual([]);
  });

  test('rebuilds only the clip whose text changed', async () => {
    writeCatalog(project, createCatalog({words: [createWord({roman: 'lal'})]}));

    expect((await buildCatalogMedia(project)).builtKeys).toEqual([
      'word_colors_01',
    ]);
  });

  test('rebuilds a deleted file', async () => {
    fs.rmSync(path.join(project.rootDirectory, 'media/word_colors_01.mp3'));

    expect((await buildCatalogMedia(project)).builtKeys).toEqual([
      'word_colors_01',
    ]);
  });

  test('keeps the other categories in a limited run', async () => {
    const previousManifest = readManifest();

    await buildCatalogMedia(project, ['phrase_greetings']);

    expect(readManifest()).toEqual(previousManifest);
  });

  test('removes the files of a deleted item', async () => {
    writeCatalog(project, createCatalog({words: []}));

    await buildCatalogMedia(project);

    expect(listProjectFiles(project.rootDirectory, 'media')).toEqual([]);
  });

  test('removes the manifest entries of a deleted item', async () => {
    writeCatalog(project, createCatalog({words: []}));

    await buildCatalogMedia(project);

    expect(Object.keys(readManifest())).toEqual(['phrase_greetings_01']);
  });
});
