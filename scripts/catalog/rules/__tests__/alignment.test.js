import {
  createCatalog,
  createCatalogWithPhrase,
  createVariant,
} from '../../__tests__/fixtures';
import {checkAlignment} from '../alignment';

test('accepts a valid catalog', () => {
  expect(checkAlignment(createCatalog())).toEqual([]);
});

test('reports a roman word count that differs from the Hindi', () => {
  expect(checkAlignment(createCatalogWithPhrase({roman: 'āp kaise?'}))).toEqual(
    ['phrase_greetings_01.roman word count: expected 3, found 2'],
  );
});

test('reports a gloss word count that differs from the Hindi', () => {
  expect(
    checkAlignment(createCatalogWithPhrase({gloss: ['you', 'how']})),
  ).toEqual(['phrase_greetings_01.gloss word count: expected 3, found 2']);
});

test('reports a variant that cannot share the gloss of its phrase', () => {
  const femaleListenerVariant = createVariant({
    hindi: 'कैसी हैं?',
    roman: 'kaisī haiṅ?',
  });

  expect(
    checkAlignment(createCatalogWithPhrase({femaleListenerVariant})),
  ).toEqual([
    'phrase_greetings_01_female.gloss word count: expected 2, found 3',
  ]);
});

test('reports roman punctuation that differs from the Hindi', () => {
  expect(
    checkAlignment(createCatalogWithPhrase({roman: 'āp kaise haiṅ.'})),
  ).toEqual([
    'phrase_greetings_01.roman punctuation: expected "_ _ _?", found "_ _ _."',
  ]);
});
