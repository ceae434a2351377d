import {type AppStore, createAppStore} from '@/atoms/appStore';
import {offlineRegionsAtom, regionDownloadsAtom} from '@/atoms/offlineRegions';
import {getCell, getSurroundingCells} from '@/models/cells';
import {DiskFullError} from '@/services/FileSystemService';

import {
  createOfflineRegion,
  createRestroom,
  USER_POSITION,
} from '../../test/builders';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import {
  deleteAllRegionsAtom,
  isDiskFullAtom,
  pauseDownloadAtom,
  refreshRegionAtom,
  resumeDownloadAtom,
  startDownloadAtom,
} from './regionActions';

const region = createOfflineRegion({
  cells: getSurroundingCells(getCell(USER_POSITION)),
});
const downloadFields = {
  ...region,
  estimatedBytes: 1000,
  replacedRegionId: null,
};

let services: TestServices;
let store: AppStore;

beforeEach(() => {
  services = createTestServices({restrooms: [createRestroom()]});
  store = createAppStore(services);
});

/** Runs `action` before the sixth tile is written, and returns the paths of all requested tiles. */
function interruptSixthTile(action: () => void): string[] {
  const {fileSystem} = services;
  const downloadImage = fileSystem.downloadImage.bind(fileSystem);
  const requestedPaths: string[] = [];
  fileSystem.downloadImage = async (url, path) => {
    if (requestedPaths.push(path) === 6) {
      action();
    }
    return downloadImage(url, path);
  };
  return requestedPaths;
}

function pauseAllDownloads() {
  store
    .get(regionDownloadsAtom)
    .forEach(({id}) => store.set(pauseDownloadAtom, id));
}

it('does not count a cancelled download as a region', async () => {
  interruptSixthTile(pauseAllDownloads);

  await store.set(startDownloadAtom, downloadFields);

  expect(store.get(offlineRegionsAtom)).toEqual([]);
});

it('resumes after a restart without downloading a tile twice', async () => {
  const requestedPaths = interruptSixthTile(pauseAllDownloads);
  await store.set(startDownloadAtom, downloadFields);

  store = createAppStore(services);
  await Promise.all(
    store
      .get(regionDownloadsAtom)
      .map(download => store.set(resumeDownloadAtom, download)),
  );

  expect(store.get(offlineRegionsAtom)).toMatchObject([{restroomCount: 1}]);
  expect(new Set(requestedPaths).size).toBe(requestedPaths.length);
});

it('retries a tile that fails once', async () => {
  interruptSixthTile(() => {
    throw new Error('tile request answered 503');
  });

  await store.set(startDownloadAtom, downloadFields);

  expect(store.get(offlineRegionsAtom)).toHaveLength(1);
});

it('removes the download and its files when the disk fills', async () => {
  interruptSixthTile(() => {
    throw new DiskFullError('tile');
  });

  await store.set(startDownloadAtom, downloadFields);

  expect(services.fileSystem.files.size).toBe(0);
  expect(store.get(regionDownloadsAtom)).toEqual([]);
});

it('reports a full disk when the partial files cannot be removed', async () => {
  services.fileSystem.capacityBytes = 0;
  jest
    .spyOn(services.fileSystem, 'removeDirectory')
    .mockRejectedValue(new Error('unlink failed'));

  await store.set(startDownloadAtom, downloadFields);

  expect(store.get(isDiskFullAtom)).toBe(true);
});

it('keeps the old region until its refresh is complete', async () => {
  store.set(offlineRegionsAtom, [region]);
  interruptSixthTile(pauseAllDownloads);

  await store.set(refreshRegionAtom, region);

  expect(store.get(offlineRegionsAtom)).toEqual([region]);
});

it('replaces the old region with its refresh', async () => {
  store.set(offlineRegionsAtom, [region]);

  await store.set(refreshRegionAtom, region);

  expect(store.get(offlineRegionsAtom)).toMatchObject([
    {name: region.name, restroomCount: 1},
  ]);
});

it('removes every file when all regions are deleted', async () => {
  await store.set(startDownloadAtom, downloadFields);

  await store.set(deleteAllRegionsAtom);

  expect(services.fileSystem.files.size).toBe(0);
});
