import {createTestServices} from '../../../test/standIns';
import {advanceTime, startControllers} from './controllerDriver';

/** Starts the controllers on fake timers. `options` are those of createTestServices. */
export const setUpAudio = async options => {
  const services = createTestServices(options);
  const {getState, playback, recording} = await startControllers(services);

  /** Records `item` for `durationMs`, and resolves to the outcome. */
  const recordVoice = async (item, durationMs = 1000) => {
    const outcome = recording.recordItem(item);
    await advanceTime(durationMs);
    await recording.stopRecording();
    return outcome;
  };

  return {...services, getState, playback, recording, recordVoice};
};
