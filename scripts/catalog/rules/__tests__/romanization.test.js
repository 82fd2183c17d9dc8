import {
  createCatalog,
  createCatalogWithPhrase,
  createPhrase,
} from '../../__tests__/fixtures';
import {
  checkRomanizationConsistency,
  checkRomanizationScheme,
} from '../romanization';

describe('checkRomanizationScheme', () => {
  test('accepts a valid catalog', () => {
    expect(checkRomanizationScheme(createCatalog())).toEqual([]);
  });

  test.each([
    ['a capital letter', 'Dillī', 'D'],
    ['a letter outside the scheme', 'wālā', 'w'],
    ['c without h', 'cāy', 'c'],
    ['ṅ without a vowel', 'hṅ', 'ṅ'],
    ['a combining macron', 'a\u0304p', '\u0304'],
  ])('reports %s', (_, roman, character) => {
    expect(checkRomanizationScheme(createCatalogWithPhrase({roman}))).toEqual([
      `phrase_greetings_01.roman: "${character}" in "${roman}" is outside the romanization scheme`,
    ]);
  });
});

describe('checkRomanizationConsistency', () => {
  test('reports the less frequent of two romanizations', () => {
    const phrases = [createPhrase({hindi: 'लाल है।', roman: 'lal hai.'})];

    expect(checkRomanizationConsistency(createCatalog({phrases}))).toEqual([
      'phrase_greetings_01.roman: लाल is "lal" here and "lāl" in word_colors_01',
    ]);
  });

  test('compares the parts of a compound', () => {
    const phrases = [createPhrase({hindi: 'लाल-पीला', roman: 'lal-pīlā'})];

    expect(checkRomanizationConsistency(createCatalog({phrases}))).toHaveLength(
      1,
    );
  });

  test('skips an utterance with unequal word counts', () => {
    const phrases = [createPhrase({hindi: 'लाल है।', roman: 'hai.'})];

    expect(checkRomanizationConsistency(createCatalog({phrases}))).toEqual([]);
  });
});
