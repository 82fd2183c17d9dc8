import {getSpeakerForm, getSpokenForm} from '../spokenForm';

const neutralPhrase = {hindi: 'नमस्ते'};
const speakerPhrase = {
  hindi: 'मैं भूल गया।',
  femaleSpeakerVariant: {hindi: 'मैं भूल गई।'},
};
const listenerPhrase = {
  hindi: 'आप कैसे हैं?',
  femaleListenerVariant: {hindi: 'आप कैसी हैं?'},
};

describe('getSpokenForm', () => {
  test.each([
    ['the speaker variant', speakerPhrase, 'मैं भूल गई।'],
    ['the listener variant', listenerPhrase, 'आप कैसी हैं?'],
    ['the base form of a phrase without variants', neutralPhrase, 'नमस्ते'],
  ])('with isFeminine returns %s', (_, phrase, expectedHindi) => {
    expect(getSpokenForm(phrase, true).hindi).toBe(expectedHindi);
  });

  test.each([speakerPhrase, listenerPhrase])(
    'without isFeminine returns the base form $hindi',
    phrase => {
      expect(getSpokenForm(phrase, false)).toBe(phrase);
    },
  );
});

describe('getSpeakerForm', () => {
  test('returns the speaker variant for a female speaker', () => {
    expect(getSpeakerForm(speakerPhrase, 'female')).toBe(
      speakerPhrase.femaleSpeakerVariant,
    );
  });

  test.each(['male', null])(
    'returns the base form for speakerGender %s',
    speakerGender => {
      expect(getSpeakerForm(speakerPhrase, speakerGender)).toBe(speakerPhrase);
    },
  );

  test('never returns the listener variant', () => {
    expect(getSpeakerForm(listenerPhrase, 'female')).toBe(listenerPhrase);
  });
});
