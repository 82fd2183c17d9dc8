import {convertToPhonemes} from '../phonemes';

test('leaves postpositions and the copula unstressed', () => {
  expect(convertToPhonemes({hindi: 'घर पर है।', roman: 'ghar par hai.'})).toBe(
    "[[g#|'V|r p|%@|r H|%E:]].",
  );
});

test('stresses a copula that is the whole clause', () => {
  expect(convertToPhonemes({hindi: 'है', roman: 'hai'})).toBe("[[H|'E:]].");
});

test('keeps punctuation outside the phoneme brackets', () => {
  expect(convertToPhonemes({hindi: 'जी, बस!', roman: 'jī, bas!'})).toBe(
    "[[J|'i:]], [[b|'V|s]]!",
  );
});

test('converts each part of a compound as a word', () => {
  expect(convertToPhonemes({hindi: 'आस-पास', roman: 'ās-pās'})).toBe(
    "[['a:|s p|'a:|s]].",
  );
});

test('throws when the word counts differ', () => {
  expect(() => convertToPhonemes({hindi: 'जी हाँ', roman: 'jī'})).toThrow(
    'different word counts',
  );
});

describe('question intonation', () => {
  const getTerminators = utterance =>
    convertToPhonemes(utterance).match(/(?<=\]\])[.?!]/g);

  test.each([
    ['क्या आप ठीक हैं?', 'kyā āp ṭhīk haiṅ?'],
    ['चाय है क्या?', 'chāy hai kyā?'],
    ['भैया, क्या चाय है?', 'bhaiyā, kyā chāy hai?'],
    ['क्या आपको पता है वह कहाँ है?', 'kyā āpko patā hai vo kahāṅ hai?'],
    ['कितना अच्छा है ना?', 'kitnā achchhā hai nā?'],
    ['किसी को चाहिए?', 'kisī ko chāhie?'],
  ])('rises in the yes/no question %s', (hindi, roman) => {
    expect(getTerminators({hindi, roman})).toEqual(['?']);
  });

  test.each([
    ['घर कहाँ है?', 'ghar kahāṅ hai?'],
    ['यह कितने का है?', 'ye kitne kā hai?'],
    ['यह क्या है?', 'ye kyā hai?'],
    ['क्या हुआ?', 'kyā huā?'],
    ['कौन-सा चाहिए?', 'kaun-sā chāhie?'],
  ])('falls in %s, which has a question word', (hindi, roman) => {
    expect(getTerminators({hindi, roman})).toEqual(['.']);
  });

  test('takes the meaning of kyā from the gloss', () => {
    expect(
      getTerminators({
        hindi: 'क्या लेंगे?',
        roman: 'kyā lenge?',
        gloss: ['what', 'will take'],
      }),
    ).toEqual(['.']);
  });

  test('is decided per sentence', () => {
    expect(getTerminators({hindi: 'कब? आज?', roman: 'kab? āj?'})).toEqual([
      '.',
      '?',
    ]);
  });
});
