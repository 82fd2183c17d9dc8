import LockedScreen from '../../../src/components/LockedScreen';
import QuizSummary from '../../../src/features/practice/QuizSummary';
import GradePanel from '../../../src/features/review/GradePanel';
import LoadErrorScreen from '../../../src/features/shell/LoadErrorScreen';
import {readCollection} from '../../fixtures/storedData';
import {observeCalls} from './device';
import {findProps} from './view';

const REQUIRED_COMPONENTS = [
  GradePanel,
  LoadErrorScreen,
  LockedScreen,
  QuizSummary,
];

const REQUIRED_ACTIONS = [
  /^restart/,
  /^background/,
  /^move clock \d/,
  /^move clock -/,
  /^system back/,
  /^type/,
];

// A fault counts only if the app calls the service while the fault is active.
const listRequiredCalls = ({
  billing,
  network,
  player,
  recorder,
  speech,
  storage,
}) => [
  ['failed read', storage, 'readValue', () => storage.shouldFailReads],
  ['failed write', storage, 'writeValue', () => storage.shouldFailWrites],
  ['failed clip', player, 'play', () => player.shouldFail],
  ['failed speech', speech, 'speak', () => speech.shouldFail],
  ['failed recording', recorder, 'record', () => recorder.shouldFail],
  [
    'denied permission',
    recorder,
    'requestPermission',
    () => !recorder.isPermissionGranted,
  ],
  [
    'recording during playback',
    recorder,
    'requestPermission',
    () => player.isPlaying,
  ],
  ['offline check', billing, 'getEntitlement', () => !network.isOnline],
  ['purchase', billing, 'purchase', () => network.isOnline],
  [
    'lapsed premium',
    billing,
    'getEntitlement',
    () => network.isOnline && billing.getState().entitlement === 'expired',
  ],
];

/** Counts how often the walk reaches each route, screen state and fault, by name. */
export const createCoverage = ({services}) => {
  const hitCounts = {};

  const recordTarget = (name, isReached) => {
    hitCounts[name] = (hitCounts[name] ?? 0) + (isReached ? 1 : 0);
  };

  for (const [name, service, methodName, isReached] of listRequiredCalls(
    services,
  )) {
    recordTarget(name, false);
    observeCalls(service, methodName, () => recordTarget(name, isReached()));
  }

  const recordStep = ({action, view: {elements, route}}) => {
    // The navigator supplies the names, so a new route is required automatically.
    const navigation = elements.find(
      ({props}) => props.route && props.navigation,
    )?.props.navigation;
    for (const name of navigation?.getState().routeNames ?? []) {
      recordTarget(`route ${name}`, route.name === name);
    }
    for (const component of REQUIRED_COMPONENTS) {
      recordTarget(component.name, findProps(elements, component));
    }
    for (const pattern of REQUIRED_ACTIONS) {
      recordTarget(`action ${pattern}`, pattern.test(action.name));
    }
    for (const name of ['favorites', 'recordings']) {
      const collection = readCollection(services, name) ?? {};
      recordTarget(`stored ${name}`, Object.keys(collection).length > 0);
    }
  };

  const listUnreachedTargets = () =>
    Object.keys(hitCounts).filter(name => hitCounts[name] === 0);

  return {hitCounts, listUnreachedTargets, recordStep};
};
