import {allItems} from '../../catalog';
import {splitAksharas} from '../aksharas';

describe('splitAksharas', () => {
  test.each([
    ['vowel signs', 'परिवार', ['प', 'रि', 'वा', 'र']],
    ['a conjunct', 'नमस्ते', ['न', 'म', 'स्ते']],
    ['a doubled consonant', 'बच्चा', ['ब', 'च्चा']],
    ['a three-consonant conjunct', 'स्त्री', ['स्त्री']],
    ['a chandrabindu', 'माँ', ['माँ']],
    ['an anusvara', 'हिंदी', ['हिं', 'दी']],
    ['a nukta inside a conjunct', 'सब्ज़ी', ['स', 'ब्ज़ी']],
  ])('keeps %s attached', (_, word, expectedAksharas) => {
    expect(splitAksharas(word)).toEqual(expectedAksharas);
  });

  test('gives both encodings of a nukta letter the same result', () => {
    expect(splitAksharas('\u095Bरा')).toEqual(splitAksharas('\u091C\u093Cरा'));
  });

  test('omits spaces and punctuation', () => {
    expect(splitAksharas('आ-जा, ना?!।')).toEqual(['आ', 'जा', 'ना']);
  });

  test('returns no aksharas for an empty string', () => {
    expect(splitAksharas('')).toEqual([]);
  });

  test('detaches no sign or half consonant in any catalog word', () => {
    const aksharas = allItems
      .filter(item => item.kind === 'word')
      .flatMap(word => splitAksharas(word.hindi));

    expect(aksharas.filter(text => /^\P{L}|\u094D$/u.test(text))).toEqual([]);
  });
});
