import {screen, within} from '@testing-library/react-native';
import {Line} from 'react-native-svg';
import {getItem} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {PEAK_COUNT} from '../../../src/domain/peaks';
import {advanceTime, getControl, pressControls} from '../../appDriver';
import {CLIP_DURATION_MS} from '../../standIns/audio';
import {openItem} from '../itemDriver';
import {listPlayedSources} from '../playerRequests';

const ITEM_ID = 'phrase_greetings_01';

const countFilledGuideBars = () =>
  within(getControl(/Change the guide voice$/))
    .UNSAFE_getAllByType(Line)
    .filter(({props}) => props.strokeOpacity === 1).length;

test.each([
  ['Play', 1, 1],
  ['Play', 0.75, 0.75],
  ['Slow play', 1, 0.75],
  ['Slow play', 0.75, 0.75],
])(
  '%s with a default speed of %d× plays at %d×',
  async (label, defaultSpeed, expectedRate) => {
    const {player} = await openItem(ITEM_ID, {defaultSpeed});
    await pressControls(label);

    expect(player.requests).toEqual([
      {source: getBundledSource(ITEM_ID), rate: expectedRate},
    ]);
  },
);

test('each example sentence plays its own clip', async () => {
  const {id, examples} = getItem('word_family_01');
  const {player} = await openItem(id);
  await pressControls(...examples.map(({english}) => `Play: ${english}`));

  expect(listPlayedSources(player)).toEqual(
    examples.map(({audioKey}) => getBundledSource(audioKey)),
  );
});

test('the guide waveform fills as the clip plays', async () => {
  await openItem(ITEM_ID);
  await pressControls('Play');
  expect(countFilledGuideBars()).toBe(PEAK_COUNT * 0.25);

  await advanceTime(CLIP_DURATION_MS / 2);
  expect(countFilledGuideBars()).toBe(PEAK_COUNT * 0.75);
});

test('leaving the screen stops the clip', async () => {
  const {player} = await openItem(ITEM_ID);
  await pressControls('Play', 'Back');

  expect(player.isPlaying).toBe(false);
});

test('a playback failure is reported', async () => {
  const {player} = await openItem(ITEM_ID);
  player.shouldFail = true;
  await pressControls('Play');

  expect(screen.getByText('That audio couldn’t be played.')).toBeOnTheScreen();
});
