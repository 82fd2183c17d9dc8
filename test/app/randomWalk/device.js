import {EventEmitter} from 'node:events';
import {render, screen} from '@testing-library/react-native';
import {delay, noop} from 'es-toolkit';
import App from '../../../App';
import {mockBackHandler} from '../../nativeDoubles/backHandler';
import {createTestServices} from '../../standIns';

const LATENCY_MS = 80;

// Latency lets the next action arrive while one of these calls is pending.
const DELAYED_METHODS = {
  billing: ['getEntitlement', 'getPlans', 'purchase', 'restore'],
  files: ['findUri', 'importFile', 'listFileNames', 'deleteDirectory'],
  recorder: ['requestPermission'],
  speech: ['findHindiVoiceId'],
  storage: ['readValue', 'writeValue'],
};

/** Calls `listener` with each value that `service[methodName]` resolves to. */
export const observeResults = (service, methodName, listener) => {
  const method = service[methodName];
  service[methodName] = async (...args) => {
    const result = await method(...args);
    listener(result);
    return result;
  };
};

/** Calls `listener` with the arguments of `service[methodName]`, before each call. */
export const observeCalls = (service, methodName, listener) => {
  const method = service[methodName];
  service[methodName] = (...args) => {
    listener(...args);
    return method(...args);
  };
};

/** A simulated phone with a fresh install. `events` emits 'launch' and 'press'. */
export const createDevice = () => {
  const services = createTestServices({settings: {onboarded: false}});
  const events = new EventEmitter();
  let processId = 0;

  const addLatency =
    method =>
    async (...args) => {
      const callerProcessId = processId;
      await delay(LATENCY_MS);
      // A call from a terminated process neither takes effect nor settles.
      return callerProcessId === processId
        ? method(...args)
        : new Promise(noop);
    };

  for (const [serviceName, methodNames] of Object.entries(DELAYED_METHODS)) {
    const service = services[serviceName];
    for (const methodName of methodNames) {
      service[methodName] = addLatency(service[methodName]);
    }
  }

  const device = {
    services,
    events,
    isForeground: true,

    setForeground: isForeground => {
      device.isForeground = isForeground;
      services.appState.setForeground(isForeground);
    },

    pressSystemBack: mockBackHandler(),

    launchApp: () => {
      processId += 1;
      events.emit('launch');
      render(<App services={services} />);
    },

    restartApp: async () => {
      await screen.unmountAsync();
      device.launchApp();
    },
  };
  return device;
};
