import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {act} from '@testing-library/react-native';
import {files} from '../../../src/services/files';
import {renderApp} from '../../appDriver';
import {createTestServices} from '../../standIns';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 2000;

export const readHostedFile = fileName =>
  readFileSync(path.resolve('media', fileName));

/**
 * Serves media/ on the loopback interface. A function in `faultsByFileName`
 * receives `(response, body)` and answers in place of the server.
 */
export const startMediaServer = async () => {
  const requests = [];
  const faultsByFileName = new Map();
  const server = http.createServer((request, response) => {
    requests.push(request);
    const fileName = path.basename(request.url);
    const body = readHostedFile(fileName);
    if (faultsByFileName.has(fileName)) {
      faultsByFileName.get(fileName)(response, body);
    } else {
      response.end(body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    faultsByFileName,
    requests,
    close: () => {
      server.closeAllConnections();
      server.close();
    },
  };
};

/** Launches the app with the real files service. The test file must mock expo-file-system. */
export const launchWithServer = (server, options) =>
  renderApp({
    ...createTestServices(options),
    files,
    mediaBaseUrl: server.baseUrl,
  });

/** Waits for real I/O. Unlike waitFor, it does not advance the fake timers, so no download times out. */
export const waitUntil = async predicate => {
  for (let pollCount = 0; !predicate(); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(
        `predicate is false after ${pollCount} polls: ${predicate}`,
      );
    }
    await act(() => sleep(POLL_INTERVAL_MS));
  }
};
