import {screen} from '@testing-library/react-native';
import {getMediaInfo} from '../../../src/catalog/media';
import {openItem} from '../itemDriver';

const ITEM_ID = 'phrase_greetings_01';

const openClip = ({isSynthesized}) => {
  jest.replaceProperty(getMediaInfo(ITEM_ID), 'isSynthesized', isSynthesized);
  return openItem(ITEM_ID);
};

test('a synthesized clip is labelled "Computer voice"', async () => {
  await openClip({isSynthesized: true});

  expect(screen.getByText('Computer voice')).toBeOnTheScreen();
});

test('a recorded clip has no "Computer voice" label', async () => {
  await openClip({isSynthesized: false});

  expect(screen.getByText('Guide')).toBeOnTheScreen();
  expect(screen.queryByText('Computer voice')).toBeNull();
});
