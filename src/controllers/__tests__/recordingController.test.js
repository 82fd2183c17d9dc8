import {delay} from 'es-toolkit';
import {readCollection} from '../../../test/fixtures/storedData';
import {getItem} from '../../catalog';
import {setUpAudio} from './setUpAudio';

const phrase = getItem('phrase_greetings_01');
const word = getItem('word_family_01');

const readStoredRecording = context =>
  readCollection(context, 'recordings')[phrase.id];

const listFilePaths = ({files}) => [...files.entries.keys()];

test('a recording is stored with a path relative to the documents directory', async () => {
  const context = await setUpAudio();

  expect(await context.recordVoice(phrase, 2000)).toBe('saved');
  expect(readStoredRecording(context)).toMatchObject({
    itemKind: 'phrase',
    itemId: phrase.id,
    filePath: expect.stringMatching(/^recordings\/[^/]+\.m4a$/),
    durationMs: 2000,
    createdAt: new Date().toISOString(),
  });
});

test('50 recordings of one item leave one file', async () => {
  const context = await setUpAudio();
  for (let index = 0; index < 50; index += 1) {
    expect(await context.recordVoice(phrase)).toBe('saved');
  }

  expect(listFilePaths(context)).toEqual([
    readStoredRecording(context).filePath,
  ]);
});

test('a recording keeps the file of another item', async () => {
  const context = await setUpAudio();
  await context.recordVoice(phrase);
  await context.recordVoice(word);

  expect(listFilePaths(context)).toHaveLength(2);
});

test.each([
  [450, 'tooShort'],
  [500, 'saved'],
])(
  'a recording of %i ms has the outcome %s',
  async (durationMs, expectedOutcome) => {
    const {recordVoice} = await setUpAudio();

    expect(await recordVoice(phrase, durationMs)).toBe(expectedOutcome);
  },
);

describe('the previous recording and only its file remain after', () => {
  const recordShortClip = ({recordVoice}) => recordVoice(phrase, 200);

  const recordWithFailure = ({recorder, recordVoice}) => {
    recorder.shouldFail = true;
    return recordVoice(phrase);
  };

  const recordEmptyFile = ({files, recorder, recordVoice}) => {
    const uri = 'file:///cache/empty.m4a';
    files.entries.set(uri, {bytes: 0});
    jest
      .spyOn(recorder, 'record')
      .mockResolvedValue({uri, durationMs: 1000, levels: []});
    return recordVoice(phrase);
  };

  test.each([
    ['a recording under 500 ms', recordShortClip],
    ['a recorder failure', recordWithFailure],
    ['an empty recording', recordEmptyFile],
  ])('%s', async (_, recordAgain) => {
    const context = await setUpAudio();
    await context.recordVoice(phrase);
    const previousRecording = readStoredRecording(context);
    await recordAgain(context);

    expect(readStoredRecording(context)).toEqual(previousRecording);
    expect(listFilePaths(context)).toEqual([previousRecording.filePath]);
  });
});

test('the previous file is kept while the metadata write fails', async () => {
  const context = await setUpAudio();
  await context.recordVoice(phrase);
  context.storage.shouldFailWrites = true;
  await context.recordVoice(phrase);

  expect(listFilePaths(context)).toContain(
    readStoredRecording(context).filePath,
  );
});

test('the next recording deletes a file left by a failed metadata write', async () => {
  const context = await setUpAudio();
  await context.recordVoice(phrase);
  context.storage.shouldFailWrites = true;
  await context.recordVoice(phrase);
  context.storage.shouldFailWrites = false;
  await context.recordVoice(phrase);

  expect(listFilePaths(context)).toEqual([
    readStoredRecording(context).filePath,
  ]);
});

test('a failed cleanup does not report a saved recording as failed', async () => {
  const {files, recordVoice} = await setUpAudio();
  jest
    .spyOn(files, 'listFileNames')
    .mockRejectedValue(new Error('Simulated listing failure.'));

  expect(await recordVoice(phrase)).toBe('saved');
});

test('a recording succeeds after a recorder failure', async () => {
  const {recorder, recordVoice} = await setUpAudio();
  recorder.shouldFail = true;
  await recordVoice(phrase);
  recorder.shouldFail = false;

  expect(await recordVoice(phrase)).toBe('saved');
});

test('a double tap starts one recording', async () => {
  const {recorder, recording, recordVoice} = await setUpAudio();
  jest.spyOn(recorder, 'record');
  recording.recordItem(phrase);
  await recordVoice(phrase);

  expect(recorder.record).toHaveBeenCalledTimes(1);
});

describe('while the permission dialog is open', () => {
  const openPermissionDialog = async () => {
    const context = await setUpAudio();
    context.recorder.requestPermission = () => delay(1000).then(() => true);
    context.recording.recordItem(phrase);
    return context;
  };

  test('a stop prevents the recording', async () => {
    const {recorder, recording} = await openPermissionDialog();
    recording.stopRecording();
    await jest.advanceTimersByTimeAsync(2000);

    expect(recorder.isRecording).toBe(false);
  });

  test('leaving the app prevents the recording', async () => {
    const {appState, recorder} = await openPermissionDialog();
    appState.setForeground(false);
    await jest.advanceTimersByTimeAsync(2000);

    expect(recorder.isRecording).toBe(false);
  });

  test('an AppState change does not prevent the recording', async () => {
    const {appState, recorder} = await openPermissionDialog();
    appState.setForeground(false);
    appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(2000);

    expect(recorder.isRecording).toBe(true);
  });
});

test('deleteRecordings also deletes a file without metadata', async () => {
  const context = await setUpAudio();
  await context.recordVoice(phrase);
  context.files.entries.set('recordings/orphan.m4a', {bytes: 1});
  await context.recording.deleteRecordings();

  expect(listFilePaths(context)).toEqual([]);
});
