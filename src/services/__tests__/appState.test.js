import {resetAppState, setAppState} from '../../../test/nativeDoubles/appState';
import {appState} from '../appState';

let values;
let unsubscribe;

beforeEach(() => {
  resetAppState();
  values = [];
  unsubscribe = appState.subscribe(isForeground => values.push(isForeground));
});

test('reports each foreground change once', () => {
  ['inactive', 'background', 'inactive', 'active'].forEach(setAppState);
  expect(values).toEqual([false, true]);
});

test('an iOS system dialog is not a change', () => {
  ['inactive', 'active'].forEach(setAppState);
  expect(values).toEqual([]);
});

test('reports nothing after unsubscribe', () => {
  unsubscribe();
  setAppState('background');
  expect(values).toEqual([]);
});
