import {createFakeBilling} from '../../dev/fakeBilling';
import {createStorageEntries} from '../fixtures/storedData';
import {createFakePlayer, createFakeRecorder, createFakeSpeech} from './audio';
import {createFakeAppState, createFakeNetwork} from './deviceState';
import {createFakeFiles} from './files';
import {createFakeStorage} from './storage';

const MEDIA_BASE_URL = 'https://media.example.com/v1';

/**
 * Returns stand-ins for every service, plus `recorder`. The remaining options
 * seed the storage: see createStorageEntries. Offline, billing is unavailable.
 */
export const createTestServices = ({isOnline = true, ...storedData} = {}) => {
  const appState = createFakeAppState();
  const network = createFakeNetwork({isOnline});
  const files = createFakeFiles({network});
  const recorder = createFakeRecorder({appState, files});
  const storage = createFakeStorage();
  storage.values = new Map(createStorageEntries(storedData));
  const billing = createFakeBilling({
    entitlement: storedData.isPremium ? 'active' : 'none',
  });
  network.subscribe(isConnected =>
    billing.setState({outcome: isConnected ? 'success' : 'unavailable'}),
  );

  return {
    appState,
    billing,
    files,
    mediaBaseUrl: MEDIA_BASE_URL,
    network,
    player: createFakePlayer(),
    recorder,
    speech: createFakeSpeech(),
    storage,
    systemSettings: {open: jest.fn()},
    useRecorder: () => recorder,
  };
};
