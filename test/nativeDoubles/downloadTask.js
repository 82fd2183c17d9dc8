import http from 'node:http';
import {Platform} from 'react-native';

import {writeDiskFile} from './disk';

const LOOPBACK_URL_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+\//;

const createPendingPromise = () => new Promise(() => {});

const sendRequest = (url, signal) =>
  new Promise((resolve, reject) => {
    const request = http.get(url, {agent: false}, resolve).on('error', reject);
    signal?.addEventListener('abort', () => request.destroy());
  });

const saveResponse = async (response, uri) => {
  const chunks = [];
  for await (const chunk of response) {
    chunks.push(chunk);
    // Android streams into the destination; iOS moves a complete file there.
    if (Platform.OS === 'android') {
      writeDiskFile(uri, Buffer.concat(chunks));
    }
  }
  writeDiskFile(uri, Buffer.concat(chunks));
};

/** Performs a real GET, to a loopback server only. */
export const createDownloadTask = (
  url,
  destination,
  {sessionType, signal} = {},
) => ({
  downloadAsync: async () => {
    if (!LOOPBACK_URL_PATTERN.test(url)) {
      throw new Error(`url must be a loopback HTTP URL; received "${url}".`);
    }
    if (signal?.aborted) {
      throw new Error('The operation was aborted.');
    }

    const response = await sendRequest(url, signal).catch(error => {
      // The default iOS session waits for a connection.
      const isWaiting = Platform.OS === 'ios' && sessionType !== 'foreground';
      return isWaiting ? createPendingPromise() : Promise.reject(error);
    });
    if (response.statusCode >= 300) {
      response.destroy();
      throw new Error(`Unable to download: HTTP ${response.statusCode}`);
    }

    await saveResponse(response, destination.uri).catch(error => {
      // Android never settles a task that is cancelled while it reads the body.
      const isAbandoned = Platform.OS === 'android' && signal?.aborted;
      return isAbandoned ? createPendingPromise() : Promise.reject(error);
    });
    return destination;
  },
});
