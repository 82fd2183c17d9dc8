import {splitWords} from '../../../src/domain/words';
import {listUtterances} from '../utterances';

const FORBIDDEN_PATTERNS = [
  {
    pattern: /[^अ-ऋएऐऑओऔक-नप-रलव-हा-ृेैॉोौ़्ँं ,।?!-]/u,
    reason: 'is outside the allowed Devanagari letters and punctuation',
  },
  {pattern: /[^जफडढ]़/u, reason: 'has a nukta, which only ज़ फ़ ड़ ढ़ take'},
  // The lookahead exempts the standalone letters on the Sounds screen.
  {pattern: /(?!^.$)(?:ङ|(?<!ज्)ञ)/u, reason: 'must be written as an anusvara'},
  {
    pattern: /(?:^|[ -])\p{M}|[ा-्]{2}/u,
    reason: 'has a sign without a base letter',
  },
  {pattern: /^ | $| {2}| [,।?!]|[,।?!]\S/u, reason: 'has irregular spacing'},
];

const STANDARD_SPELLINGS = new Map([
  ['गये', 'गए'],
  ['गयी', 'गई'],
  ['नये', 'नए'],
  ['नयी', 'नई'],
  ['लिये', 'लिए'],
  ['चाहिये', 'चाहिए'],
  ['कीजिये', 'कीजिए'],
  ['रुपए', 'रुपये'],
  ['हूं', 'हूँ'],
  ['हां', 'हाँ'],
  ['यहां', 'यहाँ'],
  ['वहां', 'वहाँ'],
  ['कहां', 'कहाँ'],
  ['वो', 'वह'],
]);

const listScriptErrors = hindi => {
  if (hindi !== hindi.normalize('NFC')) {
    return ['is not NFC-normalized'];
  }
  return [
    ...FORBIDDEN_PATTERNS.filter(({pattern}) => pattern.test(hindi)).map(
      ({pattern, reason}) => `"${hindi.match(pattern)[0]}" ${reason}`,
    ),
    ...splitWords(hindi)
      .filter(word => STANDARD_SPELLINGS.has(word))
      .map(
        word => `"${word}" must be spelled "${STANDARD_SPELLINGS.get(word)}"`,
      ),
  ];
};

export const checkScript = catalog =>
  listUtterances(catalog).flatMap(({audioKey, hindi}) =>
    listScriptErrors(hindi).map(error => `${audioKey}.hindi: ${error}`),
  );
