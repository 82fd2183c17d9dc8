import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {
  getControl,
  launchApp,
  pressControls,
  queryControl,
  typeText,
} from '../../appDriver';

const SEARCH_LABEL = 'Search English or Hindi';

const searchCatalog = async (query, options) => {
  const services = await launchApp(options);
  await pressControls(SEARCH_LABEL);
  await typeText(SEARCH_LABEL, query);
  return services;
};

describe('Search', () => {
  test('updates its results as the learner types', async () => {
    await searchCatalog('dhanyawad');
    expect(getControl('Thank you, धन्यवाद')).toBeOnTheScreen();

    await typeText(SEARCH_LABEL, 'restroom');
    expect(getControl('Where is the toilet?')).toBeOnTheScreen();
    expect(queryControl('Thank you, धन्यवाद')).toBeNull();
  });

  test('searches for a suggestion', async () => {
    await searchCatalog('  ');
    await pressControls('Search for namaste');

    expect(getControl(SEARCH_LABEL)).toHaveDisplayValue('namaste');
    expect(getControl('Hello, नमस्ते')).toBeOnTheScreen();
  });

  test('plays a free result offline', async () => {
    const {player} = await searchCatalog('नमस्ते', {isOnline: false});
    await pressControls('Play: Hello');

    expect(player.requests).toEqual([
      {source: getBundledSource('phrase_greetings_01'), rate: 1},
    ]);
  });

  test('keeps the query on return from a result', async () => {
    await searchCatalog('dhanyawad');
    await pressControls('Thank you, धन्यवाद');
    expect(getControl('Record')).toBeOnTheScreen();

    await pressControls('Back');
    expect(getControl(SEARCH_LABEL)).toHaveDisplayValue('dhanyawad');
  });

  test('shows only the English of a locked result', async () => {
    const {hindi, roman} = getItem('word_fruit_vegetables_13');
    await searchCatalog('tomato');

    expect(getControl('Tomato, locked')).toBeOnTheScreen();
    expect(screen.queryByText(hindi)).toBeNull();
    expect(screen.queryByText(roman)).toBeNull();
    expect(queryControl(/: Tomato$/)).toBeNull();
  });

  test('opens a locked result through the Paywall', async () => {
    await searchCatalog('tomato');
    await pressControls('Tomato, locked', /^Buy for/, 'Not now');

    expect(screen.getByText('टमाटर')).toBeOnTheScreen();
    expect(getControl('Record')).toBeOnTheScreen();
  });

  test('offers a new start when nothing matches', async () => {
    await searchCatalog('xylophone');
    expect(screen.getByText('Nothing found')).toBeOnTheScreen();

    await pressControls('Start again');
    expect(getControl('Search for water')).toBeOnTheScreen();
  });

  test('still works after symbols and a pasted page', async () => {
    await searchCatalog('(');
    for (const query of [
      '\\',
      'Where is the station? '.repeat(500),
      'namaste',
    ]) {
      await typeText(SEARCH_LABEL, query);
    }

    expect(getControl('Hello, नमस्ते')).toBeOnTheScreen();
  });
});
