import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {
  getControl,
  pressControls,
  queryControl,
  restartApp,
} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';
import {openItem} from '../itemDriver';
import {listPlayedSources} from '../playerRequests';

const speakerPhrase = getItem('phrase_daily_life_11');
const listenerPhrase = getItem('phrase_greetings_02');

const FORM_SWITCH = /Switch form$/;

test('a phrase shows its gloss word by word', async () => {
  await openItem(listenerPhrase.id);

  const expectedGloss = [
    ['आप', 'āp', 'you'],
    ['कैसे', 'kaise', 'how'],
    ['हैं', 'haiṅ', 'are'],
  ];
  expect(screen.root).toHaveTextContent(expectedGloss.flat().join(''), {
    exact: false,
  });
});

test.each([
  ['a note', 'phrase_greetings_01', getItem('phrase_greetings_01').note],
  ['casual formality', 'phrase_greetings_12', 'Casual'],
  ['the gender of a noun', 'word_family_01', 'Feminine noun'],
  ['the part of speech of other words', 'word_friends_07', 'Verb'],
])('Item Detail shows %s', async (_, itemId, expectedText) => {
  await openItem(itemId);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a polite phrase with one form has no chips', async () => {
  await openItem('phrase_greetings_01');

  expect(queryControl(FORM_SWITCH)).toBeNull();
  expect(screen.queryByText('Casual')).toBeNull();
});

describe('the form switch', () => {
  test('shows the feminine form in the headline and the gloss', async () => {
    await openItem(listenerPhrase.id);
    await pressControls('Said to a man. Switch form');

    expect(screen.getByText('आप कैसी हैं?')).toBeOnTheScreen();
    expect(screen.getByText('कैसी')).toBeOnTheScreen();
  });

  test('selects the clip that Play plays', async () => {
    const {player} = await openItem(speakerPhrase.id, {
      speakerGender: 'female',
    });
    await pressControls('Play', FORM_SWITCH, 'Play');

    expect(listPlayedSources(player)).toEqual([
      getBundledSource(speakerPhrase.femaleSpeakerVariant.audioKey),
      getBundledSource(speakerPhrase.audioKey),
    ]);
  });

  test('stops the clip of the other form', async () => {
    const {player} = await openItem(listenerPhrase.id);
    await pressControls('Play', FORM_SWITCH);

    expect(player.isPlaying).toBe(false);
  });

  test('does not change the "I speak as" setting', async () => {
    const services = await openItem(speakerPhrase.id, {speakerGender: 'male'});
    await pressControls(FORM_SWITCH);

    expect(readCollection(services, 'settings').speakerGender).toBe('male');
  });

  test('does not carry over to another item', async () => {
    await openItem('phrase_daily_life_19');
    await pressControls(FORM_SWITCH, 'Next', 'Next');

    expect(getControl('Said to a man. Switch form')).toBeOnTheScreen();
  });
});

describe('"I speak as"', () => {
  test('selects the feminine form when the answer is "A woman"', async () => {
    await openItem(speakerPhrase.id);
    await pressControls('A woman');

    expect(
      screen.getByText(speakerPhrase.femaleSpeakerVariant.hindi),
    ).toBeOnTheScreen();
  });

  test.each([
    ['A man', speakerPhrase],
    ['A woman', speakerPhrase.femaleSpeakerVariant],
  ])(
    'overrides an earlier switch when the answer is "%s"',
    async (answer, expectedForm) => {
      await openItem(speakerPhrase.id);
      await pressControls(FORM_SWITCH, answer);

      expect(screen.getByText(expectedForm.hindi)).toBeOnTheScreen();
    },
  );

  test('is asked only once', async () => {
    const services = await openItem(speakerPhrase.id);
    await pressControls('A man');
    await restartApp(services);
    await pressControls(/^Continue/);

    expect(screen.queryByText('I speak as')).toBeNull();
  });

  test('is not asked for a listener variant', async () => {
    await openItem(listenerPhrase.id);

    expect(screen.queryByText('I speak as')).toBeNull();
  });

  test('does not select a listener variant', async () => {
    await openItem(listenerPhrase.id, {speakerGender: 'female'});

    expect(screen.getByText(listenerPhrase.hindi)).toBeOnTheScreen();
  });
});
