import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {getControl, pressControls} from '../../appDriver';
import {openItem} from '../itemDriver';

jest.mock('../../../src/features/item-detail/NoteCard', () => () => {
  throw new Error('Simulated render failure.');
});

// The item after this one has a note, so opening it throws.
const ITEM_ID = 'phrase_greetings_05';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(noop));
afterEach(() => console.error.mockRestore());

test('a render error shows the recovery screen', async () => {
  await openItem(ITEM_ID);
  await pressControls('Next');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('"Back to Home" recovers with the favorites intact', async () => {
  await openItem(ITEM_ID);
  await pressControls(/^Add to favorites/, 'Next', 'Back to Home');

  expect(getControl('Favorites, 1 saved')).toBeOnTheScreen();
});
