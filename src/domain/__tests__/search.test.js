import * as fc from 'fast-check';
import {allItems} from '../../catalog';
import {createSearchIndex, searchItems} from '../search';
import {tokenizeText} from '../spelling';

const searchIndex = createSearchIndex(allItems);
const searchCatalog = query => searchItems(searchIndex, query);
const getTopHindi = query =>
  searchCatalog(query)
    .slice(0, 5)
    .map(item => item.hindi);

describe('the first result', () => {
  test.each([
    ['theek', 'ठीक'],
    ['thik', 'ठीक'],
    ['THĪK ', 'ठीक'],
    ['ṭhīk'.normalize('NFD'), 'ठीक'],
    ['dhanyawad', 'धन्यवाद'],
    ['dhanyavaad', 'धन्यवाद'],
    ['धन्\u200dयवाद', 'धन्यवाद'],
    ['nahi', 'नहीं'],
    ['जरूर', 'ज़रूर'],
    ['\u095bरूर', 'ज़रूर'],
    ['हूं', 'हूँ'],
    ['accha', 'अच्छा'],
  ])('for the spelling "%s" contains %s', (query, expected) => {
    expect(searchCatalog(query)[0].hindi).toContain(expected);
  });

  test.each([
    ['dhanyaw', 'धन्यवाद'],
    ['धन्', 'धन्यवाद'],
    ['eleph', 'हाथी'],
    ['thank y', 'धन्यवाद'],
  ])('for the prefix "%s" is %s', (query, expected) => {
    expect(searchCatalog(query)[0].hindi).toBe(expected);
  });

  test.each([
    ['kitne ka hai', 'यह कितने का है?'],
    ['aap kaise ho', 'आप कैसे हैं?'],
    ['where is the bathroom', 'टॉयलेट कहाँ है?'],
    ['toilet kahan है', 'टॉयलेट कहाँ है?'],
    ['पानी चाहिये', 'मुझे पानी चाहिए।'],
    ['thankyou', 'धन्यवाद'],
    ['howareyou', 'आप कैसे हैं?'],
    ['theekhai', 'ठीक है।'],
    ['aap ka naam', 'आपका नाम क्या है?'],
    ['i do not understand', 'मुझे समझ नहीं आया।'],
  ])('for the words "%s" is %s', (query, expected) => {
    expect(searchCatalog(query)[0].hindi).toBe(expected);
  });

  test.each([
    ['watre', 'पानी'],
    ['elephnt', 'हाथी'],
    ['dhanybad', 'धन्यवाद'],
    ['nhi', 'नहीं'],
  ])('for the typo "%s" contains %s', (query, expected) => {
    expect(searchCatalog(query)[0].hindi).toContain(expected);
  });

  test('for an English plural is the singular word', () => {
    expect(searchCatalog('farmers')[0].hindi).toBe('किसान');
  });

  test('ignores an unknown name', () => {
    expect(searchCatalog('my name is Krzysztof')[0].hindi).toContain('मेरा नाम');
  });

  test.each(['hindi', 'roman', 'english'])(
    'for the whole %s text of any item has that text',
    field => {
      const getComparableText = text => tokenizeText(text).join(' ');
      const misrankedTexts = allItems
        .map(item => item[field])
        .filter(text => {
          const [{hindi, roman, english}] = searchCatalog(text);
          return ![hindi, roman, english]
            .map(getComparableText)
            .includes(getComparableText(text));
        });
      expect(misrankedTexts).toEqual([]);
    },
  );
});

describe('the results', () => {
  test('for "dont" and "don’t" agree', () => {
    expect(searchCatalog('dont')).not.toEqual([]);
    expect(searchCatalog('dont')).toEqual(searchCatalog('don’t'));
  });

  test.each(['bathroom', 'restroom'])(
    'for "%s" include the toilet phrase',
    query => {
      expect(getTopHindi(query)).toContain('टॉयलेट कहाँ है?');
    },
  );

  test.each([
    ['seekh rahi', 'मैं हिंदी सीख रहा हूँ।'],
    ['आप कैसी हैं', 'आप कैसे हैं?'],
  ])('for the feminine form "%s" include %s', (query, expected) => {
    expect(getTopHindi(query)).toContain(expected);
  });

  test('are limited to 50', () => {
    expect(searchCatalog('a')).toHaveLength(50);
  });

  test.each(['', '  ', '(', '\\', '.*', 'xyzzy'])(
    'for "%s" are empty',
    query => {
      expect(searchCatalog(query)).toEqual([]);
    },
  );

  test('for a pasted page of unrelated text are empty', () => {
    const page = 'Lorem ipsum dolor sit amet, consectetur adipiscing.\n'.repeat(
      500,
    );
    expect(searchCatalog(page)).toEqual([]);
  });

  test('for any string have no duplicates', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), query => {
        const results = searchCatalog(query);
        expect(new Set(results).size).toBe(results.length);
      }),
      {seed: 1},
    );
  });
});
