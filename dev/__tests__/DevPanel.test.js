import {fireEvent, render, screen} from '@testing-library/react-native';

import {createFakeBilling} from '../fakeBilling';
import DevPanel from '../panel/DevPanel';

const openPanel = () => {
  const billing = createFakeBilling();
  render(<DevPanel billing={billing} />);
  fireEvent.press(screen.getByRole('button', {name: 'Developer panel'}));
  return billing;
};

test.each([
  ['Expired', {entitlement: 'expired'}],
  ['Pending', {outcome: 'pending'}],
  ['2 s', {delayMs: 2000}],
  ['No plans', {hasPlans: false}],
])('the "%s" option sets %j', (name, expectedState) => {
  const billing = openPanel();
  fireEvent.press(screen.getByRole('radio', {name}));
  expect(billing.getState()).toMatchObject(expectedState);
  expect(screen.getByRole('radio', {name})).toBeChecked();
});

test('"Close panel" hides the options', () => {
  openPanel();
  fireEvent.press(screen.getByRole('button', {name: 'Close panel'}));
  expect(screen.queryAllByRole('radio')).toEqual([]);
});
