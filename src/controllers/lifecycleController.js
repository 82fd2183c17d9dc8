import {selectIsPremium} from '../store/entitlementSlice';

const CLOCK_INTERVAL_MS = 60000;

/** Runs the other controllers on launch, foreground, background and reconnect. */
export const createLifecycleController = ({
  appState,
  downloads,
  entitlement,
  mediaCache,
  network,
  persistence,
  playback,
  store,
}) => {
  const refreshExternalState = () => {
    const {loadStatus, settings, updateClock} = store.getState();
    updateClock();
    if (loadStatus !== 'ready') {
      return;
    }
    entitlement.checkEntitlement();
    downloads.resumeDownloads();
    if (settings.voice === 'device') {
      playback.detectDeviceVoice();
    }
  };

  const loadApp = async () => {
    store.getState().setLoadStatus('loading');
    const loadStatus = await persistence.loadState();
    store.getState().setLoadStatus(loadStatus);
    if (loadStatus === 'ready') {
      // A failure is harmless, because a cached file is checked again before use.
      await mediaCache.reconcileCache().catch(() => {});
      refreshExternalState();
    }
  };

  const handleForegroundChange = isForeground => {
    store.getState().setIsForeground(isForeground);
    if (isForeground) {
      refreshExternalState();
    } else {
      playback.stopPlayback();
      persistence.saveChanges();
    }
  };

  const handleNetworkChange = isOnline => {
    const hasReconnected = isOnline && !store.getState().isOnline;
    store.getState().setIsOnline(isOnline);
    if (hasReconnected) {
      refreshExternalState();
    }
  };

  const handlePremiumChange = isPremium => {
    if (!isPremium) {
      downloads.suspendDownloads();
    } else if (store.getState().loadStatus === 'ready') {
      downloads.resumeDownloads();
    }
  };

  /** Returns a function that stops everything this one starts. */
  const startApp = () => {
    const clockTimer = setInterval(
      store.getState().updateClock,
      CLOCK_INTERVAL_MS,
    );
    const cleanupFunctions = [
      persistence.startAutosave(),
      appState.subscribe(handleForegroundChange),
      network.subscribe(handleNetworkChange),
      store.subscribe(selectIsPremium, handlePremiumChange),
      downloads.suspendDownloads,
      () => clearInterval(clockTimer),
    ];
    loadApp();
    return () => cleanupFunctions.forEach(cleanUp => cleanUp());
  };

  return {startApp, loadApp};
};
