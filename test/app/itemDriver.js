import {screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {launchApp, performAction, pressControls} from '../appDriver';

/** Launches the app, opens `itemId` from the Continue card, and returns the services. */
export const openItem = async (itemId, settings) => {
  const services = await launchApp({
    settings: {lastItemId: itemId, ...settings},
  });
  await pressControls(/^Continue/);
  return services;
};

/** A negative `translationX` is a swipe toward the next item. */
export const swipeItem = (translationX, velocityX = 0) =>
  performAction(() =>
    fireGestureHandler(getByGestureTestId('item-swipe'), [
      {state: State.BEGAN},
      {state: State.ACTIVE, translationX},
      {state: State.END, translationX, velocityX},
    ]),
  );

/** Returns the English text of each rendered list row, in order. */
export const listRowTitles = () =>
  screen
    .queryAllByLabelText(/ favorites: /)
    .map(({props}) => props.accessibilityLabel.split(' favorites: ')[1]);
