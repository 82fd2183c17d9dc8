import {parseMediaBaseUrl} from '../config/mediaBaseUrl';
import {appState} from './appState';
import {createAudioSession} from './audioSession';
import {createBilling} from './billing';
import {files} from './files';
import {network} from './network';
import {createPlayer} from './player';
import {createRecorderHook} from './recorder';
import {createSpeech} from './speech';
import {storage} from './storage';
import {systemSettings} from './systemSettings';

/** Call once, from an entry point: it allocates the app's only native player. */
export const createServices = () => {
  const audioSession = createAudioSession();
  return {
    appState,
    billing: createBilling(),
    files,
    mediaBaseUrl: parseMediaBaseUrl(process.env.EXPO_PUBLIC_MEDIA_BASE_URL),
    network,
    player: createPlayer({appState, audioSession}),
    speech: createSpeech({appState, audioSession}),
    storage,
    systemSettings,
    useRecorder: createRecorderHook({appState, audioSession}),
  };
};
