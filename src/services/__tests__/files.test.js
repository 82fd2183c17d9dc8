import {
  CACHE_URI,
  disk,
  DOCUMENTS_URI,
  listDiskFiles,
  resetDisk,
  writeDiskFile,
} from '../../../test/nativeDoubles/disk';
import {files} from '../files';

jest.mock('expo-file-system', () =>
  require('../../../test/nativeDoubles/expoFileSystem'),
);

const importText = (path, text) => {
  const sourceUri = `${CACHE_URI}/recording.m4a`;
  writeDiskFile(sourceUri, text);
  return files.importFile(sourceUri, path);
};

beforeEach(() => {
  resetDisk();
});

test('findUri resolves a path against the documents directory', async () => {
  await importText('a/b/clip.m4a', 'abc');
  expect(await files.findUri('a/b/clip.m4a')).toBe(
    `${DOCUMENTS_URI}/a/b/clip.m4a`,
  );
});

test('getInfo returns the size and md5', async () => {
  await importText('clip.m4a', 'abc');
  expect(await files.getInfo('clip.m4a')).toEqual({
    bytes: 3,
    md5: '900150983cd24fb0d6963f7d28e17f72',
  });
});

test.each([
  ['findUri', null],
  ['getInfo', null],
  ['listFileNames', []],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('%s of a missing path resolves with %p', async (methodName, expected) => {
  expect(await files[methodName]('missing')).toEqual(expected);
});

test('importFile returns the byte count', async () => {
  expect(await importText('recordings/clip.m4a', 'abcd')).toBe(4);
});

test('importFile leaves no copy in the cache', async () => {
  await importText('recordings/clip.m4a', 'abc');
  expect(listDiskFiles(CACHE_URI)).toEqual([]);
});

test('a failed importFile leaves no copy in the cache', async () => {
  disk.availableBytes = 0;
  await expect(importText('recordings/clip.m4a', '')).rejects.toThrow(
    'Unable to create',
  );
  expect(listDiskFiles(CACHE_URI)).toEqual([]);
});

test('moveFile overwrites its destination', async () => {
  await importText('media/clip.mp3', 'old');
  await importText('media/clip.part', 'newer');
  await files.moveFile('media/clip.part', 'media/clip.mp3');
  expect(await files.listFileNames('media')).toEqual(['clip.mp3']);
  expect(await files.getInfo('media/clip.mp3')).toMatchObject({bytes: 5});
});

test('listFileNames returns names without their directory', async () => {
  await importText('media/a.mp3', 'a');
  await importText('media/b.webp', 'b');
  expect(await files.listFileNames('media')).toEqual(['a.mp3', 'b.webp']);
});

test('deleteFile removes the file', async () => {
  await importText('clip.m4a', 'abc');
  await files.deleteFile('clip.m4a');
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([]);
});

test('deleteDirectory removes only the files below it', async () => {
  await importText('recordings/clip.m4a', 'abc');
  await importText('media/clip.mp3', 'abc');
  await files.deleteDirectory('recordings');
  expect(listDiskFiles(DOCUMENTS_URI)).toEqual([
    `${DOCUMENTS_URI}/media/clip.mp3`,
  ]);
});

test.each([0, 1024, null])('getAvailableBytes reports %p', async bytes => {
  disk.availableBytes = bytes;
  expect(await files.getAvailableBytes()).toBe(bytes);
});
