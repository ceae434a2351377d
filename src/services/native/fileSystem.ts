import {
  DocumentDirectoryPath,
  downloadFile,
  type DownloadResultT,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {DiskFullError, type FileSystemService} from '../FileSystemService';

const PARTIAL_FILE_SUFFIX = '.partial';
const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';
const PNG_SIGNATURE_BYTES = 8;
const DOWNLOAD_TIMEOUT_MS = 10_000;

/** iOS reports every failed write as ENOENT, so a failure with less space than this counts as a full disk. */
const MIN_FREE_BYTES = 5_000_000;

/** AppDelegate.swift and AndroidManifest.xml exclude this directory from backups. */
function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function toFileUri(path: string): string {
  return `file://${toAbsolutePath(path)}`;
}

async function getFreeBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Gives `write` a temporary path, and moves the file to `path` once it is complete. */
async function writeCompleteFile<Result>(
  path: string,
  write: (partialPath: string) => Promise<Result>,
): Promise<Result> {
  const absolutePath = toAbsolutePath(path);
  const partialPath = absolutePath + PARTIAL_FILE_SUFFIX;
  try {
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    const result = await write(partialPath);
    // On iOS, moveFile fails when the destination exists.
    await removeIfPresent(absolutePath);
    await moveFile(partialPath, absolutePath);
    return result;
  } catch (error) {
    await removeIfPresent(partialPath);
    const isDiskFull =
      String(error).includes('ENOSPC') ||
      (await getFreeBytes()) < MIN_FREE_BYTES;
    throw isDiskFull ? new DiskFullError(path) : error;
  }
}

function downloadToFile(
  url: string,
  absolutePath: string,
  signal: AbortSignal,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const rejectAsInterrupted = () =>
      reject(new Error(`download of ${url} was interrupted`));
    if (signal.aborted) {
      rejectAsInterrupted();
      return;
    }
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // When iOS could resume a failed download, it calls this and never settles `promise`.
      resumable: rejectAsInterrupted,
    });
    const abortDownload = () => stopDownload(jobId);
    signal.addEventListener('abort', abortDownload);
    promise
      .finally(() => signal.removeEventListener('abort', abortDownload))
      .then(resolve, reject);
  });
}

export const fileSystem: FileSystemService = {
  readText: path => readFile(toAbsolutePath(path), 'utf8'),
  writeText: (path, text) =>
    writeCompleteFile(path, partialPath =>
      writeFile(partialPath, text, 'utf8'),
    ),
  downloadImage: (url, path, signal) =>
    writeCompleteFile(path, async partialPath => {
      const {statusCode, bytesWritten} = await downloadToFile(
        url,
        partialPath,
        signal,
      );
      if (statusCode !== 200) {
        throw new Error(
          `expected status 200 from ${url}, received ${statusCode}`,
        );
      }
      if (
        (await read(partialPath, PNG_SIGNATURE_BYTES, 0, 'base64')) !==
        PNG_SIGNATURE_BASE64
      ) {
        throw new Error(`the response from ${url} is not a PNG`);
      }
      return bytesWritten;
    }),
  async listFiles(directoryPath) {
    const absolutePath = toAbsolutePath(directoryPath);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries
      .filter(
        entry => entry.isFile() && !entry.name.endsWith(PARTIAL_FILE_SUFFIX),
      )
      .map(({name, size}) => ({name, sizeBytes: size}));
  },
  removeDirectory: directoryPath =>
    removeIfPresent(toAbsolutePath(directoryPath)),
  getFreeBytes,
  getFileUri: async path => toFileUri(path),
};
