import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {TEMPORARY_DIRECTORY} from '../../../src/controllers/mediaFiles';
import {
  advanceTime,
  getControl,
  performAction,
  pressControls,
  queryControl,
  renderApp,
} from '../../appDriver';
import {createFavorites} from '../../fixtures/storedData';
import {
  disk,
  DOCUMENTS_URI,
  listDiskFiles,
  resetDisk,
  writeDiskFile,
} from '../../nativeDoubles/disk';
import {
  launchWithServer,
  readHostedFile,
  startMediaServer,
  waitUntil,
} from './mediaServer';

jest.mock('expo-file-system', () =>
  require('../../nativeDoubles/expoFileSystem'),
);

const item = getItem('phrase_health_01');

const FILE_NAME = `${item.audioKey}.mp3`;
const FILE_URI = `${DOCUMENTS_URI}/media/${FILE_NAME}`;
const PLAY = `Play: ${item.english}`;
const CONNECTION_NOTE = 'Audio needs a connection the first time.';
const PARTIAL_BYTES = 1000;

let server;
let services;

const setFault = sendResponse =>
  server.faultsByFileName.set(FILE_NAME, sendResponse);

const sendPartialBody = (response, body, onSent) =>
  response
    .writeHead(200, {'Content-Length': body.length})
    .write(body.subarray(0, PARTIAL_BYTES), onSent);

const waitUntilPlayable = () =>
  waitUntil(() => screen.queryByRole('button', {name: PLAY, disabled: false}));

const expectFailure = async message => {
  await waitUntil(() => queryControl('Retry'));
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getControl(PLAY)).toBeDisabled();
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([]);
};

const expectRecovery = async () => {
  await waitUntilPlayable();
  await pressControls(PLAY);
  expect(queryControl('Retry')).toBeNull();
  expect(services.player.requests).toEqual([
    {source: {uri: FILE_URI}, rate: 1},
  ]);
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([FILE_URI]);
  expect(disk.files.get(FILE_URI).equals(readHostedFile(FILE_NAME))).toBe(true);
};

const retryWithoutFault = () => {
  server.faultsByFileName.clear();
  return pressControls('Retry');
};

// Favorites holds one item, so opening it requests exactly one file.
beforeEach(async () => {
  resetDisk();
  server = await startMediaServer();
  services = await launchWithServer(server, {
    isPremium: true,
    favorites: createFavorites([item]),
  });
});

afterEach(() => server.close());

describe('leaves no bad file, shows a message and recovers on Retry', () => {
  test.each([
    ['HTTP 404', response => response.writeHead(404).end('Not found')],
    ['HTTP 500', response => response.writeHead(500).end('Server error')],
    [
      'an HTML page with status 200',
      response => response.end('<html>Sign in to Wi-Fi</html>'),
    ],
    [
      'a truncated body',
      (response, body) => response.end(body.subarray(0, PARTIAL_BYTES)),
    ],
    [
      'a corrupt body of the expected size',
      (response, body) => response.end(body.reverse()),
    ],
    ['a connection dropped before the headers', response => response.destroy()],
    [
      'a connection dropped in mid-body',
      (response, body) =>
        sendPartialBody(response, body, () => response.socket.end()),
    ],
  ])('%s', async (_, sendResponse) => {
    setFault(sendResponse);
    await pressControls('Favorites');
    await expectFailure(CONNECTION_NOTE);

    await retryWithoutFault();
    await expectRecovery();
    expect(server.requests).toHaveLength(2);
  });

  test.each([
    ['a response that stalls before the headers', () => {}],
    ['a response that stalls in mid-body', sendPartialBody],
  ])('%s', async (_, sendResponse) => {
    setFault(sendResponse);
    await pressControls('Favorites');
    await waitUntil(() => server.requests.length === 1);
    expect(getControl(PLAY)).toBeBusy();
    await advanceTime(20000);
    await expectFailure(CONNECTION_NOTE);

    await retryWithoutFault();
    await expectRecovery();
  });

  test('a full disk', async () => {
    disk.availableBytes = 0;
    await pressControls('Favorites');
    await expectFailure(/^Your phone is out of space/);

    disk.availableBytes = 1e9;
    await pressControls('Retry');
    await expectRecovery();
  });

  test('a deleted cached file while the host is unreachable', async () => {
    await pressControls('Favorites');
    await waitUntilPlayable();
    disk.files.delete(FILE_URI);
    setFault(response => response.destroy());
    await pressControls(PLAY);
    await expectFailure(CONNECTION_NOTE);

    await retryWithoutFault();
    await expectRecovery();
  });
});

test('Play downloads a deleted cached file again and plays it', async () => {
  await pressControls('Favorites');
  await waitUntilPlayable();
  disk.files.delete(FILE_URI);
  await pressControls(PLAY);
  await waitUntil(() => services.player.isPlaying);
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([FILE_URI]);
});

test('a restart in mid-download deletes the partial file and downloads again', async () => {
  setFault(sendPartialBody);
  await pressControls('Favorites');
  await waitUntil(() => server.requests.length === 1);
  await performAction(screen.unmount);
  // Unmounting deletes the partial file, whereas a killed process leaves it.
  writeDiskFile(`${DOCUMENTS_URI}/${TEMPORARY_DIRECTORY}/partial`, 'mp3');

  server.faultsByFileName.clear();
  await renderApp(services);
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([]);
  await pressControls('Favorites');
  await expectRecovery();
});
