import assert from 'node:assert/strict';
import {format} from 'node:util';
import RecoveryScreen from '../../../../src/features/shell/RecoveryScreen';
import {findProps} from '../view';

/** Jest itself fails the running test on an unhandled rejection. */
export const createCrashCheck = () => {
  const messages = [];
  const recordMessage = (...args) => messages.push(format(...args));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);

  return ({view}) => {
    assert(messages.length === 0, `The app logged: ${messages.join('\n')}`);
    assert(
      !findProps(view.elements, RecoveryScreen),
      'The recovery screen is visible.',
    );
  };
};
