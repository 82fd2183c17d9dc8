import {
  createCatalog,
  createCatalogWithPhrase,
  createPhrase,
  createVariant,
  createWord,
} from '../../__tests__/fixtures';
import {
  checkDuplicateIds,
  checkDuplicatePictures,
  checkDuplicateText,
} from '../duplicates';

test('reports a duplicate id', () => {
  const catalog = createCatalog({words: [createWord(), createWord()]});

  expect(checkDuplicateIds(catalog)).toContain(
    'word_colors_01.id: "word_colors_01" duplicates word_colors_01',
  );
});

test('reports an audioKey shared across kinds', () => {
  const catalog = createCatalog({
    words: [createWord({audioKey: 'phrase_greetings_01'})],
  });

  expect(checkDuplicateIds(catalog)).toEqual([
    'word_colors_01.audioKey: "phrase_greetings_01" duplicates phrase_greetings_01',
  ]);
});

test('reports a duplicate imageKey', () => {
  const words = [
    createWord(),
    createWord({id: 'word_colors_02', imageKey: 'word_colors_01_image'}),
  ];

  expect(checkDuplicateIds(createCatalog({words}))).toEqual([
    'word_colors_02.imageKey: "word_colors_01_image" duplicates word_colors_01',
  ]);
});

test('reports Hindi text that differs only in punctuation', () => {
  const catalog = createCatalog({
    phrases: [createPhrase({hindi: 'सेब लाल है?'})],
  });

  expect(checkDuplicateText(catalog)).toEqual([
    'word_colors_01_example_1.hindi: "सेब लाल है।" duplicates phrase_greetings_01',
  ]);
});

test('reports a variant that equals its phrase', () => {
  const catalog = createCatalogWithPhrase({
    femaleListenerVariant: createVariant({hindi: 'आप कैसे हैं?'}),
  });

  expect(checkDuplicateText(catalog)).toEqual([
    expect.stringContaining('phrase_greetings_01_female.hindi:'),
  ]);
});

test('reports duplicate English within a category', () => {
  const phrases = [
    createPhrase(),
    createPhrase({id: 'phrase_greetings_02', hindi: 'क्या हाल है?'}),
  ];

  expect(checkDuplicateText(createCatalog({phrases}))).toEqual([
    'phrase_greetings_02.english: "How are you?" duplicates phrase_greetings_01',
  ]);
});

test('accepts duplicate English across categories', () => {
  const phrases = [createPhrase({english: 'Red'})];

  expect(checkDuplicateText(createCatalog({phrases}))).toEqual([]);
});

test('reports two pictures with the same content', () => {
  const words = [createWord(), createWord({id: 'word_colors_02'})];
  const manifest = {
    word_colors_01_image: {md5: 'abc'},
    word_colors_02_image: {md5: 'abc'},
  };

  expect(checkDuplicatePictures(createCatalog({words}), manifest)).toEqual([
    'word_colors_02.imageKey: "word_colors_02_image" duplicates word_colors_01',
  ]);
});
