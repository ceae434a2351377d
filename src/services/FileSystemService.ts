export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/**
 * Paths are relative to a private directory that is excluded from backups.
 * A write creates parent directories, leaves no partial file at `path`, and
 * rejects with DiskFullError when space runs out.
 */
export interface FileSystemService {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Resolves with the size in bytes. Rejects unless the answer is a 200 PNG. */
  downloadImage(
    url: string,
    path: string,
    signal: AbortSignal,
  ): Promise<number>;
  /** Resolves with no entries when `directoryPath` does not exist. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Does nothing when `directoryPath` does not exist. */
  removeDirectory(directoryPath: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** A URI that `Image` can load. */
  getFileUri(path: string): Promise<string>;
}

export class DiskFullError extends Error {
  constructor(path: string) {
    super(`no disk space left to write ${path}`);
    this.name = 'DiskFullError';
  }
}
