export const CACHE_URI = 'file:///container/Caches';
export const DOCUMENTS_URI = 'file:///container/Documents';

/** The in-memory disk of the simulated phone. Files are Buffers, keyed by URI. */
export const disk = {};

export const resetDisk = () =>
  Object.assign(disk, {
    // 0 simulates a full disk, and null a phone that cannot report its space.
    availableBytes: 1e9,
    directoryUris: new Set([CACHE_URI, DOCUMENTS_URI]),
    files: new Map(),
  });

resetDisk();

export const writeDiskFile = (uri, contents) => {
  const buffer = Buffer.from(contents);
  if (disk.availableBytes !== null && buffer.length > disk.availableBytes) {
    // Phones have no distinct error for a full disk.
    throw new Error(`Unable to write ${uri}.`);
  }
  disk.files.set(uri, buffer);
};

/** Returns the URIs of all files below `directoryUri`, at any depth. */
export const listDiskFiles = directoryUri =>
  [...disk.files.keys()].filter(uri => uri.startsWith(`${directoryUri}/`));
