import {act} from '@testing-library/react-native';
import {createSeededRandom} from '../../../src/domain/__tests__/seededRandom';
import {createCoverage} from './coverage';
import {createDevice} from './device';
import {listBackgroundActions, listFaultActions} from './faultActions';
import {createAccessCheck} from './invariants/access';
import {createAudioCheck} from './invariants/audio';
import {createCrashCheck} from './invariants/crashes';
import {
  createFavoritesCheck,
  createRecordingsCheck,
} from './invariants/savedData';
import {listLearnerActions} from './learnerActions';
import {pickWeighted} from './random';
import {readView} from './view';

const REPORTED_STEP_COUNT = 25;

// The time after an action. The shortest is below the device's service latency.
const PAUSES = [
  {durationMs: 30, weight: 30},
  {durationMs: 350, weight: 50},
  {durationMs: 1200, weight: 19},
  {durationMs: 16000, weight: 1},
];

const listActions = ({device, view, random}) =>
  device.isForeground
    ? [
        ...listLearnerActions({device, view, random}),
        ...listFaultActions(device),
      ]
    : listBackgroundActions(device);

const runAction = (device, action) =>
  action.isRestart
    ? device.restartApp()
    : act(async () => {
        // The result is not awaited: a handler's promise may need the timers to advance.
        action.run();
      });

// One act() per timer makes React commit between timers, as it does on a phone.
const advanceTimersIndividually = async durationMs => {
  let hasElapsed = false;
  setTimeout(() => {
    hasElapsed = true;
  }, durationMs);
  while (!hasElapsed) {
    await act(() => jest.advanceTimersToNextTimerAsync());
  }
};

/**
 * Runs `minStepCount` random actions, and checks every invariant after each one.
 * Any change to a screen alters the path, so the walk then continues until its
 * coverage is complete, up to `maxStepCount`. Resolves to `{coverage, log}`.
 */
export const runWalk = async ({
  seed,
  minStepCount,
  maxStepCount = minStepCount,
}) => {
  const random = createSeededRandom(seed);
  const mathRandom = jest.spyOn(Math, 'random');
  const device = createDevice();
  const coverage = createCoverage(device);
  const checks = [
    createCrashCheck(),
    createAudioCheck(device),
    createAccessCheck(device),
    createFavoritesCheck(device),
    createRecordingsCheck(device),
  ];
  const log = [];

  const isFinished = () =>
    log.length >=
    (coverage.listUnreachedTargets().length > 0 ? maxStepCount : minStepCount);

  device.launchApp();
  let view = readView();

  while (!isFinished()) {
    // React Native's mocks would otherwise retain the arguments of every call.
    jest.clearAllMocks();
    // Reseeded for each step, so that a library's one-time call cannot shift later values.
    mathRandom.mockImplementation(createSeededRandom(random() * 2 ** 31));
    const action = pickWeighted(listActions({device, view, random}), random);
    const {durationMs} = pickWeighted(PAUSES, random);
    log.push(
      `${log.length + 1}. ${view.route?.name ?? 'No route'}: ${action.name}, then ${durationMs} ms`,
    );
    try {
      await runAction(device, action);
      await advanceTimersIndividually(durationMs);
      view = readView();
      const step = {action, durationMs, view};
      checks.forEach(checkStep => checkStep(step));
      coverage.recordStep(step);
    } catch (error) {
      const recentSteps = log.slice(-REPORTED_STEP_COUNT).join('\n');
      throw new Error(
        `${error.message}\n\nWALK_SEED=${seed}, recent steps:\n${recentSteps}`,
        {cause: error},
      );
    }
  }
  return {coverage, log};
};
