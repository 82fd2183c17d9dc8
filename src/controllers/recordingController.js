import {noop} from 'es-toolkit';
import {nanoid} from 'nanoid';
import {computeMeterPeaks, computePeaks} from '../domain/peaks';

const RECORDINGS_DIRECTORY = 'recordings';
const MIN_RECORDING_MS = 500;

const ERROR_MESSAGES = {
  tooShort: 'That was too short. Tap Record, speak, then tap Stop.',
  failed: 'That recording didn’t work. Try again.',
};

export const createRecordingController = ({
  files,
  persistence,
  playback,
  recorder,
  store,
}) => {
  let activeSession = null;

  // Matching by name also removes a file left behind by an earlier failed metadata write.
  const deletePreviousFiles = async ({itemId, filePath}) => {
    const fileNames = await files.listFileNames(RECORDINGS_DIRECTORY);
    await Promise.allSettled(
      fileNames
        .filter(name => name.startsWith(`${itemId}.`))
        .map(name => `${RECORDINGS_DIRECTORY}/${name}`)
        .filter(path => path !== filePath)
        .map(path => files.deleteFile(path)),
    );
  };

  const saveCapture = async (item, {uri, durationMs, levels}) => {
    const id = nanoid();
    const filePath = `${RECORDINGS_DIRECTORY}/${item.id}.${id}.m4a`;
    const bytes = await files.importFile(uri, filePath);
    if (durationMs < MIN_RECORDING_MS || bytes === 0) {
      await files.deleteFile(filePath);
      return durationMs < MIN_RECORDING_MS ? 'tooShort' : 'failed';
    }
    const recording = {
      id,
      itemKind: item.kind,
      itemId: item.id,
      filePath,
      bytes,
      durationMs,
      peaks: computePeaks(levels),
      createdAt: new Date().toISOString(),
    };
    store.getState().saveRecording(recording);
    store.getState().enrollItem(item);
    // Until the write succeeds, the stored metadata still refers to the previous file.
    if (await persistence.saveChanges()) {
      // The recording is saved either way, and the next one repeats the cleanup.
      await deletePreviousFiles(recording).catch(noop);
    }
    return 'saved';
  };

  const runSession = async (session, item) => {
    if (!(await recorder.requestPermission())) {
      return 'denied';
    }
    // The recorder stops on a move to the background, but cannot see an earlier one.
    if (session.isStopRequested || !store.getState().isForeground) {
      return 'cancelled';
    }
    playback.stopPlayback();
    store.getState().setIsRecording(true);

    const capture = await recorder.record({
      onProgress: ({durationMs, levels}) => {
        store
          .getState()
          .setMeter({durationMs, peaks: computeMeterPeaks(levels)});
      },
    });
    return saveCapture(item, capture);
  };

  const completeSession = async (session, item) => {
    const outcome = await runSession(session, item).catch(() => 'failed');
    activeSession = null;
    store.getState().setIsRecording(false);
    if (outcome in ERROR_MESSAGES) {
      store.getState().showToast(ERROR_MESSAGES[outcome]);
    }
    return outcome;
  };

  /** Resolves when the recording ends, to 'saved', 'denied', 'cancelled', 'tooShort' or 'failed'. */
  const recordItem = async item => {
    if (activeSession !== null) {
      return 'cancelled';
    }
    const session = {isStopRequested: false};
    activeSession = session;
    session.outcome = completeSession(session, item);
    return session.outcome;
  };

  /** Resolves once the recording in progress, if any, has been saved or discarded. */
  const stopRecording = async () => {
    if (activeSession !== null) {
      activeSession.isStopRequested = true;
      recorder.stop();
      await activeSession.outcome;
    }
  };

  const deleteRecordings = async () => {
    const {setRecordings, showToast} = store.getState();
    try {
      await files.deleteDirectory(RECORDINGS_DIRECTORY);
      setRecordings({});
      showToast('Your recordings were deleted.');
    } catch {
      showToast('Your recordings couldn’t be deleted. Try again.');
    }
  };

  return {recordItem, stopRecording, deleteRecordings};
};
