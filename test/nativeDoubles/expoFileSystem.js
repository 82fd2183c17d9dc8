// jest.mock('expo-file-system', () => require('.../test/nativeDoubles/expoFileSystem'));
import {createHash} from 'node:crypto';

import {disk, DOCUMENTS_URI} from './disk';
import {createDownloadTask} from './downloadTask';

class Entry {
  constructor(...segments) {
    this.uri = segments.map(segment => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  assertExists() {
    if (!this.exists) {
      throw new Error(`${this.uri} does not exist.`);
    }
  }
}

export class File extends Entry {
  static createDownloadTask = createDownloadTask;

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }

  info(options = {}) {
    if (!this.exists) {
      return {exists: false};
    }
    const md5 = createHash('md5')
      .update(disk.files.get(this.uri))
      .digest('hex');
    return {exists: true, md5: options.md5 ? md5 : undefined, size: this.size};
  }

  delete() {
    this.assertExists();
    disk.files.delete(this.uri);
  }

  async move(destination, {overwrite} = {}) {
    // The native move is asynchronous, so nothing changes before an await.
    await Promise.resolve();
    this.assertExists();
    destination.parentDirectory.assertExists();
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} already exists.`);
    }
    disk.files.set(destination.uri, disk.files.get(this.uri));
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directoryUris.has(this.uri);
  }

  create({idempotent, intermediates} = {}) {
    if (this.exists && idempotent) {
      return;
    }
    if (this.exists || disk.availableBytes === 0) {
      throw new Error(`Unable to create ${this.uri}.`);
    }
    if (intermediates) {
      this.parentDirectory.create({idempotent: true, intermediates});
    }
    this.parentDirectory.assertExists();
    disk.directoryUris.add(this.uri);
  }

  list() {
    this.assertExists();
    return [
      ...[...disk.directoryUris].map(uri => new Directory(uri)),
      ...[...disk.files.keys()].map(uri => new File(uri)),
    ].filter(entry => entry.parentDirectory.uri === this.uri);
  }

  info() {
    return this.exists
      ? {exists: true, files: this.list().map(entry => entry.name)}
      : {exists: false};
  }

  delete() {
    this.list().forEach(entry => entry.delete());
    disk.directoryUris.delete(this.uri);
  }
}

export const Paths = {
  get availableDiskSpace() {
    return disk.availableBytes;
  },
  get document() {
    return new Directory(DOCUMENTS_URI);
  },
};
