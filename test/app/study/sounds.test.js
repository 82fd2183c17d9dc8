import {screen} from '@testing-library/react-native';
import sounds from '../../../src/catalog/data/sounds.json';
import {advanceTime, launchApp, pressControls} from '../../appDriver';
import {CLIP_DURATION_MS} from '../../standIns/audio';
import {createGuideRequests} from '../playerRequests';

const [letter] = sounds.groups[0].letters;
const [{first, second}] = sounds.contrasts[0].pairs;
const COMPARE_LABEL = `Compare ${first.hindi} and ${second.hindi}`;

describe('Sounds', () => {
  test('plays a letter and its example for a free learner offline', async () => {
    const {player} = await launchApp({isOnline: false});
    await pressControls(
      'Sounds',
      `Play ${letter.hindi}`,
      `Play ${letter.example.hindi}`,
    );

    expect(player.requests).toEqual(
      createGuideRequests(letter, letter.example),
    );
  });

  test('explains a letter even when romanization is off', async () => {
    await launchApp({settings: {showRoman: false}});
    await pressControls('Sounds');

    expect(screen.getByText(letter.roman)).toBeOnTheScreen();
    expect(screen.getByText(letter.tip)).toBeOnTheScreen();
  });

  test('plays the words of a pair one after the other', async () => {
    const {player} = await launchApp();
    await pressControls('Sounds', 'Tricky pairs', COMPARE_LABEL);
    expect(player.requests).toEqual(createGuideRequests(first));

    await advanceTime(CLIP_DURATION_MS);
    expect(player.requests).toEqual(createGuideRequests(first, second));
  });

  test('cancels the rest of a pair on Back', async () => {
    const {player} = await launchApp();
    await pressControls('Sounds', 'Tricky pairs', COMPARE_LABEL, 'Back');
    await advanceTime(2 * CLIP_DURATION_MS);

    expect(player.requests).toEqual(createGuideRequests(first));
  });
});
