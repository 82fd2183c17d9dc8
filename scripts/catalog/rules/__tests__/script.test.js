import {createCatalogWithPhrase} from '../../__tests__/fixtures';
import {checkScript} from '../script';

test.each(['हाँ, ज़रूर!', 'धीरे-धीरे पढ़िए।', 'डॉक्टर कौन है?', 'ज्ञान'])(
  'accepts %s',
  hindi => {
    expect(checkScript(createCatalogWithPhrase({hindi}))).toEqual([]);
  },
);

test.each([
  ['text that is not NFC', '\u095Bरूर', 'is not NFC-normalized'],
  ['a Latin letter', 'ATM कहाँ है?', '"A" is outside'],
  ['a Latin digit', '5 रुपये', '"5" is outside'],
  ['a Devanagari digit', '५ रुपये', '"५" is outside'],
  ['a period', 'ठीक है.', '"." is outside'],
  ['a visarga', 'छः', '"ः" is outside'],
  ['a nukta on ख', 'ख़ुश', '"ख़" has a nukta'],
  ['ञ outside ज्ञ', 'पञ्जाब', '"ञ" must be written as an anusvara'],
  ['two vowel signs on one letter', 'काी', '"ाी" has a sign without a base'],
  ['a space before punctuation', 'ठीक है ।', '" ।" has irregular spacing'],
  ['a nonstandard spelling', 'पानी चाहिये।', '"चाहिये" must be spelled "चाहिए"'],
])('reports %s', (_, hindi, expectedError) => {
  expect(checkScript(createCatalogWithPhrase({hindi}))).toEqual([
    expect.stringContaining(`phrase_greetings_01.hindi: ${expectedError}`),
  ]);
});
