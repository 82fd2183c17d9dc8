import assert from 'node:assert/strict';
import {observeCalls} from '../device';
import {getLabel} from '../view';

/** At most one of the player, speech and the recorder is active, and none in the background. */
export const createAudioCheck = device => {
  const {player, recorder, speech} = device.services;
  const violations = [];

  const listActiveServices = () =>
    [
      player.isPlaying && 'player',
      speech.isPlaying && 'speech',
      recorder.isRecording && 'recorder',
    ].filter(Boolean);

  // Violations are collected, because the app would catch an error thrown in a service call.
  const recordViolations = serviceNames => {
    if (serviceNames.length > 1) {
      violations.push(`Active at once: ${serviceNames.join(', ')}.`);
    }
    if (serviceNames.length > 0 && !device.isForeground) {
      violations.push(`Active in the background: ${serviceNames.join(', ')}.`);
    }
  };

  const createStartListener = serviceName => () =>
    recordViolations([...listActiveServices(), serviceName]);

  observeCalls(player, 'play', createStartListener('player'));
  observeCalls(speech, 'speak', createStartListener('speech'));
  observeCalls(recorder, 'record', createStartListener('recorder'));

  return ({view}) => {
    recordViolations(listActiveServices());
    assert(violations.length === 0, violations[0]);
    assert(
      !recorder.isRecording || view.controls.map(getLabel).includes('Stop'),
      'The recorder is active without a visible Stop control.',
    );
  };
};
