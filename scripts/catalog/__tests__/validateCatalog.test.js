import {writeProjectFile} from '../projectFiles';
import {validateCatalog} from '../validateCatalog';
import {
  createCatalog,
  createCatalogWithPhrase,
  setUpTemporaryProject,
  writeCatalog,
} from './fixtures';

const project = setUpTemporaryProject();

test('reports the errors of several rules in one run', () => {
  writeCatalog(project, createCatalogWithPhrase({gloss: ['you']}));

  expect(validateCatalog(project)).toEqual(
    expect.arrayContaining([
      'phrase_greetings item count: expected 30, found 1',
      'phrase_greetings_01.gloss word count: expected 3, found 1',
      'phrase_greetings_01 (audioKey): assets/media/phrase_greetings_01.mp3 is missing',
    ]),
  );
});

test('skips the other rules when a field is missing', () => {
  writeCatalog(project, createCatalogWithPhrase({hindi: undefined}));

  expect(validateCatalog(project)).toEqual([
    'phrase_greetings_01.hindi: is missing',
  ]);
});

test('names a file that is not valid JSON', () => {
  const filePath = 'src/catalog/data/phrases/greetings.json';
  writeCatalog(project, createCatalog());
  writeProjectFile(project.rootDirectory, filePath, '[{');

  expect(() => validateCatalog(project)).toThrow(filePath);
});
