import {getPremiumMediaKeys} from '../../catalog/media';
import {createAppStore} from '../../store/createAppStore';
import {createResultBuffer} from '../downloadResults';

const mediaKeys = getPremiumMediaKeys().slice(0, 100);

beforeEach(() => jest.useFakeTimers());

test.each([
  ['ready', 'mediaCache'],
  ['failed', 'downloadErrors'],
])('100 "%s" results reach %s in two store updates', (result, field) => {
  const store = createAppStore();
  const listener = jest.fn();
  store.subscribe(listener);
  const {addResult} = createResultBuffer(store);

  mediaKeys.forEach(mediaKey => addResult(mediaKey, result));
  jest.runAllTimers();

  expect(Object.keys(store.getState()[field])).toEqual(mediaKeys);
  expect(listener).toHaveBeenCalledTimes(2);
});
