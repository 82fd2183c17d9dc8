import {range} from 'es-toolkit';
import * as fc from 'fast-check';
import {allItems} from '../../catalog';
import {filterItems} from '../search';

const items = [
  {id: 'thanks', hindi: 'धन्यवाद', roman: 'dhanyavād', english: 'Thank you'},
  {
    id: 'unwell',
    hindi: 'मैं ठीक नहीं हूँ।',
    roman: 'maiṅ ṭhīk nahīṅ hūṅ.',
    english: 'I don’t feel well.',
    searchKeywords: ['sick'],
  },
  {id: 'okay', hindi: 'ठीक', roman: 'ṭhīk', english: 'Okay'},
  {id: 'hello', hindi: 'नमस्ते', roman: 'namaste', english: 'Hello'},
  {
    id: 'coming',
    hindi: 'ज़रूर आऊँगा।',
    roman: 'zarūr āūṅgā.',
    english: 'I’ll surely come.',
    femaleSpeakerVariant: {hindi: 'ज़रूर आऊँगी।', roman: 'zarūr āūṅgī.'},
  },
];

const filterIds = query => filterItems(items, query).map(item => item.id);

test.each(['', '  ', '(', '\\'])('"%s" returns the same array', query => {
  expect(filterItems(items, query)).toBe(items);
});

test('matches keep the list order', () => {
  expect(filterIds('THIK')).toEqual(['unwell', 'okay']);
});

test.each(['न्यवा', 'anyav', 'ank yo'])('the substring "%s" matches', query => {
  expect(filterIds(query)).toEqual(['thanks']);
});

test.each([
  ['dhanyawaad', 'thanks'],
  ['yawad', 'thanks'],
  ['thankyou', 'thanks'],
  ['main theek nahi hoon', 'unwell'],
  ['हूं', 'unwell'],
  ['dont', 'unwell'],
  ['जरूर', 'coming'],
])('the spelling "%s" matches %s', (query, expectedId) => {
  expect(filterIds(query)).toEqual([expectedId]);
});

test('a keyword matches', () => {
  expect(filterIds('sick')).toEqual(['unwell']);
});

test.each(['आऊँगी', 'aungi'])('the feminine form %s matches', query => {
  expect(filterIds(query)).toEqual(['coming']);
});

test('a short spelling key does not match inside a word', () => {
  expect(filterIds('the')).not.toContain('hello');
});

test('a match does not span two fields', () => {
  expect(filterIds('namaste hello')).toEqual([]);
});

test('a pasted page matches nothing', () => {
  expect(filterIds('Lorem ipsum (dolor) sit amet.\n'.repeat(500))).toEqual([]);
});

test('any string matches an item that contains it', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), english => {
      expect(filterItems([{...items[0], english}], english)).toHaveLength(1);
    }),
    {seed: 1},
  );
});

test.each(['hindi', 'roman', 'english'])(
  'every catalog row stays while its %s is typed',
  field => {
    const failingQueries = allItems.flatMap(item =>
      range(item[field].length)
        .map(index => item[field].slice(0, index + 1))
        .filter(query => filterItems([item], query).length === 0),
    );
    expect(failingQueries).toEqual([]);
  },
);
