import {
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {waitFor} from '@testing-library/react-native';

import {DiskFullError} from '../FileSystemService';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const JOB_ID = 7;

function setFreeBytes(freeSpace: number) {
  jest.mocked(getFSInfo).mockResolvedValue({
    freeSpace,
    totalSpace: 0,
    freeSpaceEx: 0,
    totalSpaceEx: 0,
  });
}

function setResponse(statusCode: number, firstBytes = '\x89PNG\r\n\x1a\n') {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: JOB_ID,
    promise: Promise.resolve({jobId: JOB_ID, statusCode, bytesWritten: 900}),
  });
  jest.mocked(read).mockResolvedValue(btoa(firstBytes));
}

function downloadTile(signal = new AbortController().signal) {
  return fileSystem.downloadImage(
    'https://api.example.com/1.png',
    'regions/a/1.png',
    signal,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(exists).mockResolvedValue(true);
  jest
    .mocked(downloadFile)
    .mockReturnValue({jobId: JOB_ID, promise: new Promise(() => {})});
  setFreeBytes(1e9);
});

it('creates the parent directory of a file', async () => {
  await fileSystem.writeText('regions/a/cell.json', '[]');
  expect(mkdir).toHaveBeenCalledWith('/documents/regions/a');
});

it('moves a file to its path only after writing it', async () => {
  await fileSystem.writeText('a.json', '[]');
  expect(writeFile).toHaveBeenCalledWith(
    '/documents/a.json.partial',
    '[]',
    'utf8',
  );
  expect(moveFile).toHaveBeenCalledWith(
    '/documents/a.json.partial',
    '/documents/a.json',
  );
});

it.each([
  ['write failed: ENOSPC', 1e9],
  ['ENOENT: no such file or directory', 0],
])(
  'reports a full disk for "%s" with %i bytes free',
  async (message, freeBytes) => {
    setFreeBytes(freeBytes);
    jest.mocked(writeFile).mockRejectedValueOnce(new Error(message));
    await expect(fileSystem.writeText('a.json', '[]')).rejects.toThrow(
      DiskFullError,
    );
  },
);

it('resolves with the size of a downloaded PNG', async () => {
  setResponse(200);
  expect(await downloadTile()).toBe(900);
});

it('rejects an error status', async () => {
  setResponse(503);
  await expect(downloadTile()).rejects.toThrow('received 503');
});

it('discards the page of a captive portal', async () => {
  setResponse(200, '<!DOCTYP');
  await expect(downloadTile()).rejects.toThrow('not a PNG');
  expect(unlink).toHaveBeenCalledWith('/documents/regions/a/1.png.partial');
  expect(moveFile).not.toHaveBeenCalled();
});

it('rejects a download that iOS leaves resumable', async () => {
  jest.mocked(downloadFile).mockImplementation(({resumable}) => {
    resumable?.({jobId: JOB_ID});
    return {jobId: JOB_ID, promise: new Promise(() => {})};
  });
  await expect(downloadTile()).rejects.toThrow('interrupted');
});

it('stops the native download on abort', async () => {
  const controller = new AbortController();
  void downloadTile(controller.signal);
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());
  controller.abort();
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

it('lists no partial file', async () => {
  jest.mocked(readDir).mockResolvedValue(
    ['1.png', '2.png.partial'].map(name => ({
      name,
      path: name,
      size: 10,
      ctime: null,
      mtime: null,
      isFile: () => true,
      isDirectory: () => false,
    })),
  );
  expect(await fileSystem.listFiles('regions/a')).toEqual([
    {name: '1.png', sizeBytes: 10},
  ]);
});

it('lists no files in a missing directory', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  expect(await fileSystem.listFiles('regions/a')).toEqual([]);
});

it('does not unlink a missing directory', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  await fileSystem.removeDirectory('regions');
  expect(unlink).not.toHaveBeenCalled();
});
