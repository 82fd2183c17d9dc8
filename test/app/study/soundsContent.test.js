import {difference, uniq} from 'es-toolkit';
import {allItems} from '../../../src/catalog';
import sounds from '../../../src/catalog/data/sounds.json';
import {isMediaBundled} from '../../../src/catalog/media';

const letters = sounds.groups.flatMap(group => group.letters);
const pairs = sounds.contrasts.flatMap(contrast => contrast.pairs);

const listUnexplainedLetters = field => {
  const listLetters = forms =>
    uniq(forms.flatMap(form => form[field].match(/[^\P{L}a-z]/gu) ?? []));
  return difference(listLetters(allItems), listLetters(letters));
};

describe('the Sounds content', () => {
  test('explains every Devanagari letter in the catalog', () => {
    expect(listUnexplainedLetters('hindi')).toEqual([]);
  });

  test('explains every accented letter of the romanization', () => {
    expect(listUnexplainedLetters('roman')).toEqual([]);
  });

  test('has every clip bundled', () => {
    const forms = [
      ...letters.flatMap(letter => [letter, letter.example]),
      ...pairs.flatMap(pair => [pair.first, pair.second]),
    ];

    expect(forms.filter(form => !isMediaBundled(form.audioKey))).toEqual([]);
  });
});
