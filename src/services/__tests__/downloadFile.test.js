import {once} from 'node:events';
import http from 'node:http';

import {
  disk,
  DOCUMENTS_URI,
  listDiskFiles,
  resetDisk,
} from '../../../test/nativeDoubles/disk';
import {files} from '../files';

jest.mock('expo-file-system', () =>
  require('../../../test/nativeDoubles/expoFileSystem'),
);

const BODY = 'mp3 frames';
const PATH = 'downloads/clip.part';

let server;
let url;

const downloadClip = signal => files.downloadFile({url, path: PATH, signal});

const handleRequests = sendResponse =>
  server.on('request', (_, response) => sendResponse(response));

const sendPartialBody = (response, onSent) =>
  response.writeHead(200, {'Content-Length': BODY.length}).write('mp3', onSent);

beforeEach(async () => {
  resetDisk();
  server = http.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}/clip.mp3`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('saves the response body, creating its directory', async () => {
  handleRequests(response => response.end(BODY));
  await downloadClip();
  expect(await files.getInfo(PATH)).toMatchObject({bytes: BODY.length});
});

test.each([404, 500])('HTTP %i rejects and saves nothing', async statusCode => {
  handleRequests(response => response.writeHead(statusCode).end('Error page'));
  await expect(downloadClip()).rejects.toThrow(`HTTP ${statusCode}`);
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([]);
});

test('a dropped connection rejects and leaves no partial file', async () => {
  handleRequests(response =>
    sendPartialBody(response, () => response.socket.end()),
  );
  await expect(downloadClip()).rejects.toMatchObject({code: 'ECONNRESET'});
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([]);
});

test('a connection failure rejects instead of waiting for the network', async () => {
  handleRequests(response => response.destroy());
  await expect(downloadClip()).rejects.toMatchObject({code: 'ECONNRESET'});
});

test('a full disk rejects and saves nothing', async () => {
  handleRequests(response => response.end(BODY));
  disk.availableBytes = BODY.length - 1;
  await expect(downloadClip()).rejects.toThrow('Unable to write');
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([]);
});

test('an abort rejects a stalled download and leaves no file', async () => {
  const controller = new AbortController();
  handleRequests(response =>
    sendPartialBody(response, () => controller.abort()),
  );
  await expect(downloadClip(controller.signal)).rejects.toThrow(
    'Download aborted',
  );
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([]);
});

test('a signal that is already aborted rejects', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(downloadClip(controller.signal)).rejects.toThrow('aborted');
});
