import {createTestServices} from '../../../test/standIns';
import {createAppStore} from '../../store/createAppStore';
import {createControllers} from '../createControllers';

// Importing this module puts the test file on fake timers.
beforeEach(() => jest.useFakeTimers());

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Starts the controllers with no screens. Returns them with `services`, `getState` and `stopApp`. */
export const startControllers = async services => {
  const store = createAppStore();
  const controllers = createControllers({
    services,
    recorder: services.recorder,
    store,
  });
  const stopApp = controllers.lifecycle.startApp();
  await advanceTime(0);
  return {...controllers, services, getState: store.getState, stopApp};
};

/** See createTestServices for `options`. */
export const startPremiumApp = options =>
  startControllers(createTestServices({isPremium: true, ...options}));

export const restartApp = app => {
  app.stopApp();
  return startControllers(app.services);
};

export const listCachedKeys = app => Object.keys(app.getState().mediaCache);

/** Makes every download stall. Returns the spy, whose `mockRestore` ends the fault for new requests. */
export const stallDownloads = app =>
  jest
    .spyOn(app.services.files, 'downloadFile')
    .mockReturnValue(new Promise(() => {}));
