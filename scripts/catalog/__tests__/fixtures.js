import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  CATEGORIES_PATH,
  SOUNDS_PATH,
  getItemsPath,
  writeProjectFile,
} from '../projectFiles';

export const createPhrase = ({
  id = 'phrase_greetings_01',
  ...overrides
} = {}) => ({
  id,
  categoryId: 'phrase_greetings',
  hindi: 'आप कैसे हैं?',
  roman: 'āp kaise haiṅ?',
  english: 'How are you?',
  gloss: ['you', 'how', 'are'],
  audioKey: id,
  order: 1,
  ...overrides,
});

export const createVariant = overrides => ({
  hindi: 'आप कैसी हैं?',
  roman: 'āp kaisī haiṅ?',
  audioKey: 'phrase_greetings_01_female',
  ...overrides,
});

export const createWord = ({id = 'word_colors_01', ...overrides} = {}) => {
  const sentences = [
    {hindi: 'सेब लाल है।', roman: 'seb lāl hai.', english: 'The apple is red.'},
    {hindi: 'लाल बस लो।', roman: 'lāl bas lo.', english: 'Take the red bus.'},
  ];
  return {
    id,
    categoryId: 'word_colors',
    hindi: 'लाल',
    roman: 'lāl',
    english: 'Red',
    partOfSpeech: 'adjective',
    imageKey: `${id}_image`,
    audioKey: id,
    order: 1,
    examples: sentences.map((sentence, index) => ({
      ...sentence,
      id: `${id}_example_${index + 1}`,
      audioKey: `${id}_example_${index + 1}`,
      wordId: id,
    })),
    ...overrides,
  };
};

const createCategory = (id, tier, items) => {
  const [kind, name] = id.split('_');
  return {
    id,
    kind,
    name,
    iconKey: `icon_${id}`,
    order: 1,
    tier,
    itemCount: items.length,
    items,
  };
};

/** Returns a catalog with one free phrase category and one premium word category. */
export const createCatalog = ({
  phrases = [createPhrase()],
  words = [createWord()],
} = {}) => ({
  categories: [
    createCategory('phrase_greetings', 'free', phrases),
    createCategory('word_colors', 'premium', words),
  ],
  sounds: {groups: [], contrasts: []},
});

export const createCatalogWithPhrase = overrides =>
  createCatalog({phrases: [createPhrase(overrides)], words: []});

export const createCatalogWithWord = overrides =>
  createCatalog({phrases: [], words: [createWord(overrides)]});

export const writeCatalog = ({rootDirectory}, {categories, sounds}) => {
  const writeJson = (filePath, value) =>
    writeProjectFile(rootDirectory, filePath, JSON.stringify(value));
  writeJson(CATEGORIES_PATH, categories);
  writeJson(SOUNDS_PATH, sounds);
  for (const category of categories) {
    writeJson(getItemsPath(category), category.items);
  }
};

/** Returns a project whose `rootDirectory` is a new temporary directory in each test. */
export const setUpTemporaryProject = () => {
  const project = {};
  beforeEach(() => {
    project.rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'boliye-'));
    project.pictures = {
      getPictureSource: imageKey => imageKey,
      renderPicture: async imageKey => Buffer.from(imageKey),
    };
  });
  afterEach(() => fs.rmSync(project.rootDirectory, {recursive: true}));
  return project;
};
