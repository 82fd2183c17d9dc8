import {
  createCatalog,
  createCatalogWithPhrase,
  createVariant,
} from '../../catalog/__tests__/fixtures';
import {formatRecordingScript} from '../recordingScript';

test('starts with a byte order mark and the header', () => {
  expect(formatRecordingScript(createCatalog())).toMatch(
    /^\uFEFFaudioKey,hindi,roman,english\n/,
  );
});

test('has a row for each phrase, word and example', () => {
  const [, ...rows] = formatRecordingScript(createCatalog()).trim().split('\n');

  expect(rows).toEqual([
    'phrase_greetings_01,आप कैसे हैं?,āp kaise haiṅ?,How are you?',
    'word_colors_01,लाल,lāl,Red',
    'word_colors_01_example_1,सेब लाल है।,seb lāl hai.,The apple is red.',
    'word_colors_01_example_2,लाल बस लो।,lāl bas lo.,Take the red bus.',
  ]);
});

test('labels a feminine variant', () => {
  const catalog = createCatalogWithPhrase({
    femaleListenerVariant: createVariant(),
  });

  expect(formatRecordingScript(catalog)).toContain(
    'phrase_greetings_01_female,आप कैसी हैं?,āp kaisī haiṅ?,How are you? (said to a woman)',
  );
});

test('quotes a field that contains a comma', () => {
  const catalog = createCatalogWithPhrase({english: 'Hi, how are you?'});

  expect(formatRecordingScript(catalog)).toContain('"Hi, how are you?"');
});
