import {createTestServices} from '../../../test/standIns';
import {createAppStore} from '../../store/createAppStore';
import {createControllers} from '../createControllers';

/** Starts the controllers on fake timers. `options` are those of createTestServices. */
export const setUpAudio = async options => {
  jest.useFakeTimers();
  const services = createTestServices(options);
  const store = createAppStore();
  const {lifecycle, playback, recording} = createControllers({
    services,
    recorder: services.recorder,
    store,
  });
  lifecycle.startApp();
  await jest.advanceTimersByTimeAsync(0);

  /** Records `item` for `durationMs`, and resolves to the outcome. */
  const recordVoice = async (item, durationMs = 1000) => {
    const outcome = recording.recordItem(item);
    await jest.advanceTimersByTimeAsync(durationMs);
    await recording.stopRecording();
    return outcome;
  };

  return {...services, playback, recording, recordVoice, store};
};
