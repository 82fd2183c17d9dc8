import {
  createCatalog,
  createCatalogWithPhrase,
  createCatalogWithWord,
  createVariant,
  createWord,
} from '../../__tests__/fixtures';
import {checkFields, checkReferences} from '../fields';

describe('checkFields', () => {
  test('accepts a valid catalog', () => {
    expect(checkFields(createCatalog())).toEqual([]);
  });

  test.each(['hindi', 'roman', 'english', 'gloss', 'audioKey', 'order'])(
    'reports a phrase without %s',
    field => {
      expect(
        checkFields(createCatalogWithPhrase({[field]: undefined})),
      ).toEqual([`phrase_greetings_01.${field}: is missing`]);
    },
  );

  test.each(['imageKey', 'partOfSpeech', 'examples'])(
    'reports a word without %s',
    field => {
      expect(checkFields(createCatalogWithWord({[field]: undefined}))).toEqual([
        `word_colors_01.${field}: is missing`,
      ]);
    },
  );

  test.each([
    ['blank text', {english: ' '}, '.english:'],
    ['an invalid media key', {audioKey: '../Hello'}, '.audioKey:'],
    ['an unknown field', {notes: 'Polite.'}, ': Unrecognized key: "notes"'],
    ['an idiom without a note', {categoryId: 'phrase_idioms'}, '.note:'],
    [
      'an incomplete variant',
      {femaleSpeakerVariant: createVariant({roman: undefined})},
      '.femaleSpeakerVariant.roman: is missing',
    ],
    [
      'both variants on one phrase',
      {
        femaleSpeakerVariant: createVariant(),
        femaleListenerVariant: createVariant(),
      },
      '.femaleListenerVariant:',
    ],
  ])('reports %s', (_, overrides, expectedSuffix) => {
    expect(checkFields(createCatalogWithPhrase(overrides))).toEqual([
      expect.stringContaining(`phrase_greetings_01${expectedSuffix}`),
    ]);
  });

  test.each([
    ['a noun without a gender', {partOfSpeech: 'noun'}, 'gender'],
    ['an adjective with a gender', {gender: 'feminine'}, 'gender'],
    [
      'a word with one example',
      {examples: [createWord().examples[0]]},
      'examples',
    ],
  ])('reports %s', (_, overrides, field) => {
    expect(checkFields(createCatalogWithWord(overrides))).toEqual([
      expect.stringContaining(`word_colors_01.${field}:`),
    ]);
  });

  test('reports a sound group without a description', () => {
    const catalog = createCatalog();
    catalog.sounds.groups.push({id: 'vowels', name: 'Vowels', letters: []});

    expect(checkFields(catalog)).toEqual([
      'sounds.groups.0.description: is missing',
    ]);
  });
});

describe('checkReferences', () => {
  test('reports a wrong categoryId', () => {
    expect(
      checkReferences(createCatalogWithWord({categoryId: 'word_home'})),
    ).toEqual([
      'word_colors_01.categoryId: expected "word_colors", found "word_home"',
    ]);
  });

  test('reports an order that differs from the index', () => {
    expect(checkReferences(createCatalogWithWord({order: 2}))).toEqual([
      'word_colors_01.order: expected 1, found 2',
    ]);
  });

  test('reports a wrong wordId', () => {
    const {examples} = createWord({id: 'word_home_01'});

    expect(checkReferences(createCatalogWithWord({examples}))).toContain(
      'word_home_01_example_1.wordId: expected "word_colors_01", found "word_home_01"',
    );
  });
});
