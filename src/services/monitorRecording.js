import {MAX_RECORDING_MS, METERING_INTERVAL_MS} from '../config/recording';

// iOS can drop `forDuration`. The margin lets the native stop complete first,
// because Android does not synchronize two stops.
export const FALLBACK_TIMEOUT_MS = MAX_RECORDING_MS + 1000;

const convertToLinearLevel = decibels =>
  Number.isFinite(decibels) ? Math.min(10 ** (decibels / 20), 1) : 0;

/**
 * Polls a started `nativeRecorder` until it ends or `stopPromise` resolves.
 * Resolves with `{durationMs, levels}`, and rejects on a native error.
 */
export const monitorRecording = async ({
  nativeRecorder,
  onProgress,
  stopPromise,
}) => {
  const levels = [];
  // A stopped recorder reports 0, so the last polled duration is the result.
  let durationMs = 0;
  let intervalId;
  let timeoutId;
  let subscription;

  const endPromise = new Promise((resolve, reject) => {
    const pollStatus = () => {
      const status = nativeRecorder.getStatus();
      // On iOS, `status.isRecording` stays true if the system stops the recorder.
      if (nativeRecorder.isRecording) {
        levels.push(convertToLinearLevel(status.metering));
        durationMs = Math.min(status.durationMillis, MAX_RECORDING_MS);
        onProgress?.({durationMs, levels});
      } else if (status.canRecord) {
        // An interruption pauses the recorder and emits no event.
        resolve();
      }
    };

    const handleFinish = ({error, hasError, mediaServicesDidReset}) => {
      if (hasError || mediaServicesDidReset) {
        reject(new Error(`Recording failed: ${error ?? 'recorder was reset'}`));
      } else if (!nativeRecorder.isRecording) {
        // Checked because Android can repeat the previous recording's event.
        resolve();
      }
    };

    subscription = nativeRecorder.addListener(
      'recordingStatusUpdate',
      handleFinish,
    );
    intervalId = setInterval(pollStatus, METERING_INTERVAL_MS);
    timeoutId = setTimeout(resolve, FALLBACK_TIMEOUT_MS);
  });

  try {
    await Promise.race([endPromise, stopPromise]);
    return {durationMs, levels};
  } finally {
    clearInterval(intervalId);
    clearTimeout(timeoutId);
    subscription.remove();
  }
};
