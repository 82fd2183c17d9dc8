import {fireEvent} from '@testing-library/react-native';
import {groupBy, noop} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import {pickRandom, pickWeighted} from './random';
import {getLabel, listAncestors} from './view';

const QUERIES = [
  '',
  'a',
  'hello',
  'water',
  'ticket',
  'paani',
  'नमस्ते',
  '(*',
  '🙂',
];

// Other controls weigh 1. These steer the walk to deep screens, recordings and finished quizzes.
const WEIGHTS_BY_LABEL = {
  Back: 0.6,
  Check: 8,
  Close: 0.15,
  'Computer voice. Change the guide voice': 0.3,
  Continue: 8,
  'Leave quiz': 0.4,
  Record: 3,
  'Show full screen': 0.2,
};

const getWeight = control => WEIGHTS_BY_LABEL[getLabel(control)] ?? 1;

const getGroupKey = control =>
  [
    getWeight(control),
    ...listAncestors(control).map(({type}) => type.name),
  ].join();

// Grouping gives 30 category cards together the same probability as one Settings button.
const pickControl = (controls, random) => {
  const groups = Object.values(groupBy(controls, getGroupKey)).map(members => ({
    members,
    weight: getWeight(members[0]),
  }));
  return pickRandom(pickWeighted(groups, random).members, random);
};

// TapGuard blocks a control that has just appeared, so the models must not count that press.
const isTouchBlocked = control =>
  listAncestors(control).some(
    ({props}) => StyleSheet.flatten(props.style)?.pointerEvents === 'box-only',
  );

const createPressAction = (device, control) => ({
  name: `press "${getLabel(control)}"`,
  weight: 100,
  run: () => {
    if (!isTouchBlocked(control)) {
      device.events.emit('press', control);
    }
    fireEvent.press(control);
  },
});

const createTypeAction = (textInput, text) => ({
  name: `type "${text}"`,
  weight: 10,
  run: () => fireEvent.changeText(textInput, text),
});

/** Returns the `{name, weight, run}` actions that `view` offers. */
export const listLearnerActions = ({device, view, random}) => {
  const {controls, sheet, textInput} = view;
  return [
    {name: 'wait', weight: 4, run: noop},
    {
      name: 'system back',
      weight: 4,
      run: sheet ? sheet.props.onRequestClose : device.pressSystemBack,
    },
    controls.length > 0 &&
      createPressAction(device, pickControl(controls, random)),
    textInput && createTypeAction(textInput, pickRandom(QUERIES, random)),
  ].filter(Boolean);
};
