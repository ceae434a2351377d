import {delMany, entries, get, keys, set} from 'idb-keyval';

import {
  DiskFullError,
  type FileEntry,
  type FileSystemService,
} from '@/services/FileSystemService';

import type {ControlStore} from '../controls/PreviewControls';
import {waitForNetwork} from './simulatedNetwork';

/** Stores each file as a Blob under its path. */
export class IndexedDbFileSystem implements FileSystemService {
  constructor(private readonly store: ControlStore) {}

  async readText(path: string): Promise<string> {
    const file = await get<Blob>(path);
    if (!file) {
      throw new Error(`no file exists at ${path}`);
    }
    return file.text();
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeFile(path, new Blob([text]));
  }

  async downloadImage(
    url: string,
    path: string,
    signal: AbortSignal,
  ): Promise<number> {
    await waitForNetwork(this.store, signal);
    const response = await fetch(url, {signal});
    const image = await response.blob();
    if (response.status !== 200 || image.type !== 'image/png') {
      throw new Error(
        `expected 200 image/png from ${url}, received ${response.status} ${image.type}`,
      );
    }
    await this.writeFile(path, image);
    return image.size;
  }

  async listFiles(directoryPath: string): Promise<FileEntry[]> {
    const prefix = `${directoryPath}/`;
    return (await entries<string, Blob>())
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, file]) => ({
        name: path.slice(prefix.length),
        sizeBytes: file.size,
      }))
      .filter(({name}) => !name.includes('/'));
  }

  async removeDirectory(directoryPath: string): Promise<void> {
    const paths = await keys<string>();
    await delMany(paths.filter(path => path.startsWith(`${directoryPath}/`)));
  }

  async getFreeBytes(): Promise<number> {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return this.store.getState().isDiskFull ? 0 : quota - usage;
  }

  async getFileUri(path: string): Promise<string> {
    // As on a phone, a missing file has a URI that fails to load.
    return URL.createObjectURL((await get<Blob>(path)) ?? new Blob());
  }

  private async writeFile(path: string, file: Blob): Promise<void> {
    if (this.store.getState().isDiskFull) {
      throw new DiskFullError(path);
    }
    await set(path, file);
  }
}
