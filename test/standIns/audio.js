import {
  MAX_RECORDING_MS,
  METERING_INTERVAL_MS,
} from '../../src/config/recording';

export const CLIP_DURATION_MS = 1000;

const PROGRESS_INTERVAL_MS = 250;

// Runs one request at a time, for CLIP_DURATION_MS.
const createFakeOutput = () => {
  let settleActiveRequest = null;

  const output = {
    requests: [],
    isPlaying: false,
    shouldFail: false,

    stop: () => settleActiveRequest?.('cancelled'),

    startRequest: async ({onProgress, ...request}) => {
      output.stop();
      output.requests.push(request);
      if (output.shouldFail) {
        return 'failed';
      }
      output.isPlaying = true;
      return new Promise(resolve => {
        let positionMs = 0;
        const timer = setInterval(() => {
          positionMs += PROGRESS_INTERVAL_MS;
          if (positionMs < CLIP_DURATION_MS) {
            onProgress?.(positionMs / CLIP_DURATION_MS);
          } else {
            settleActiveRequest('finished');
          }
        }, PROGRESS_INTERVAL_MS);
        settleActiveRequest = outcome => {
          clearInterval(timer);
          settleActiveRequest = null;
          output.isPlaying = false;
          resolve(outcome);
        };
      });
    },
  };
  return output;
};

export const createFakePlayer = () => {
  const output = createFakeOutput();
  return Object.assign(output, {play: output.startRequest});
};

/** Set `voiceId` to null to simulate a phone without a Hindi voice. */
export const createFakeSpeech = () => {
  const output = createFakeOutput();
  return Object.assign(output, {
    voiceId: 'hi-in-x-hia-local',
    findHindiVoiceId: async () => output.voiceId,
    speak: output.startRequest,
  });
};

export const createFakeRecorder = ({appState, files}) => {
  let finishRecording = null;
  let captureCount = 0;

  const recorder = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    isRecording: false,
    shouldFail: false,

    requestPermission: async () => {
      recorder.permissionRequestCount += 1;
      return recorder.isPermissionGranted;
    },

    stop: () => finishRecording?.(),

    record: async ({onProgress}) => {
      if (recorder.shouldFail) {
        throw new Error('Simulated recorder failure.');
      }
      const levels = [];
      const getDurationMs = () => levels.length * METERING_INTERVAL_MS;
      const timer = setInterval(() => {
        levels.push(Math.abs(Math.sin(levels.length)));
        onProgress({durationMs: getDurationMs(), levels});
        if (getDurationMs() >= MAX_RECORDING_MS) {
          recorder.stop();
        }
      }, METERING_INTERVAL_MS);
      const unsubscribe = appState.subscribe(recorder.stop);
      recorder.isRecording = true;
      await new Promise(resolve => {
        finishRecording = resolve;
      });
      clearInterval(timer);
      unsubscribe();
      recorder.isRecording = false;
      const uri = `file:///cache/capture-${++captureCount}.m4a`;
      files.entries.set(uri, {bytes: getDurationMs() * 8, md5: uri});
      return {uri, durationMs: getDurationMs(), levels};
    },
  };
  return recorder;
};
