import {createPersistence} from '../store/persistence';
import {createAutoplayController} from './autoplayController';
import {createDownloadController} from './downloadController';
import {createDownloadQueue} from './downloadQueue';
import {createEntitlementController} from './entitlementController';
import {createLifecycleController} from './lifecycleController';
import {createMediaCacheController} from './mediaCacheController';
import {createPlaybackController} from './playbackController';
import {createRecordingController} from './recordingController';

/** Connects `services` and `recorder` to `store`. Nothing runs until `lifecycle.startApp`. */
export const createControllers = ({services, recorder, store}) => {
  const {
    appState,
    billing,
    files,
    mediaBaseUrl,
    network,
    player,
    speech,
    storage,
    systemSettings,
  } = services;

  const persistence = createPersistence({storage, store});
  const entitlement = createEntitlementController({billing, store});
  const queue = createDownloadQueue({
    files,
    mediaBaseUrl,
    getIsOnline: () => store.getState().isOnline,
  });
  const downloads = createDownloadController({queue, store});
  const mediaCache = createMediaCacheController({
    downloads,
    files,
    queue,
    store,
  });
  const playback = createPlaybackController({
    files,
    mediaCache,
    player,
    speech,
    store,
  });
  const recording = createRecordingController({
    files,
    persistence,
    playback,
    recorder,
    store,
  });
  const autoplay = createAutoplayController({playback, store});
  const lifecycle = createLifecycleController({
    appState,
    downloads,
    entitlement,
    mediaCache,
    network,
    persistence,
    playback,
    store,
  });

  /** Also cancels a recording that is still waiting for its permission check. */
  const stopAudio = () => {
    playback.stopPlayback();
    recording.stopRecording();
  };

  return {
    autoplay,
    downloads,
    entitlement,
    lifecycle,
    mediaCache,
    playback,
    recording,
    stopAudio,
    systemSettings,
  };
};
