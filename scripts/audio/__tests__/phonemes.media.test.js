import path from 'node:path';
import {loadCatalog} from '../../catalog/loadCatalog';
import {
  listItemUtterances,
  listSoundUtterances,
} from '../../catalog/utterances';
import {runEspeak} from '../audioTools';
import {convertToPhonemes} from '../phonemes';

const {categories, sounds} = loadCatalog(path.resolve(__dirname, '../../..'));

/** Splits phonemes into words, ignoring espeak-ng's allophones: a tapped r (*), a glide (;) and a shortened i:. */
const splitPhonemeWords = phonemes =>
  phonemes
    .replace(/\[\[|\]\][,.?!]|[|%;]/g, '')
    .replaceAll('*', 'r')
    .replaceAll('i:', 'i')
    .trim()
    .split(/\s+/);

// espeak-ng exits 0 after truncating a word at an unknown symbol.
test.each([
  ...categories.map(({id, items}) => [id, items.flatMap(listItemUtterances)]),
  ['sounds', listSoundUtterances(sounds)],
])(
  'espeak-ng keeps every symbol and stress mark in %s',
  async (_, utterances) => {
    const phonemes = utterances.map(convertToPhonemes).join('\n\n');

    const output = await runEspeak(phonemes, ['-q', '-x']);

    expect(splitPhonemeWords(String(output))).toEqual(
      splitPhonemeWords(phonemes),
    );
  },
);
