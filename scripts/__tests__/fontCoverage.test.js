import {readFileSync} from 'node:fs';
import {create} from 'fontkit';
import {allItems} from '../../src/catalog';
import {listItemUtterances} from '../catalog/utterances';

const FONT_PATHS = {
  'Nunito SemiBold': 'nunito/600SemiBold/Nunito_600SemiBold.ttf',
  'Nunito ExtraBold': 'nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
  'Noto Sans Devanagari':
    'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
};

const forms = allItems.flatMap(listItemUtterances);

test.each([
  ['Nunito SemiBold', 'roman'],
  ['Nunito ExtraBold', 'roman'],
  ['Nunito SemiBold', 'english'],
  ['Nunito SemiBold', 'note'],
  ['Noto Sans Devanagari', 'hindi'],
])('%s has a glyph for every character of the %s field', (fontName, field) => {
  const font = create(
    readFileSync(require.resolve(`@expo-google-fonts/${FONT_PATHS[fontName]}`)),
  );
  const characters = new Set(forms.map(form => form[field] ?? '').join(''));

  expect(
    [...characters].filter(
      character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    ),
  ).toEqual([]);
});
