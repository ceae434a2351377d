import {atom} from 'jotai';
import {RESET} from 'jotai/utils';
import {v4 as createUuid} from 'uuid';

import {servicesAtom} from '@/atoms/appStore';
import {offlineRegionsAtom, regionDownloadsAtom} from '@/atoms/offlineRegions';
import {
  getRegionDirectory,
  type OfflineRegion,
  type RegionDownload,
  REGIONS_DIRECTORY,
} from '@/models/offlineRegion';
import {DiskFullError} from '@/services/FileSystemService';

import {downloadRegionFiles} from './downloadRegionFiles';

export interface DownloadProgress {
  status: 'downloading' | 'paused' | 'interrupted';
  fraction: number;
}

/** By download id. A download from before the last restart has no entry, and is paused. */
export const downloadProgressAtom = atom<Record<string, DownloadProgress>>({});

/** Whether the latest download was discarded for lack of space. */
export const isDiskFullAtom = atom(false);

/** By download id. Each function aborts its download, and resolves once it has stopped writing. */
const abortFunctionsAtom = atom(
  () => new Map<string, () => Promise<unknown>>(),
);

const updateProgressAtom = atom(
  null,
  (get, set, id: string, changes: Partial<DownloadProgress>) => {
    const progressById = get(downloadProgressAtom);
    set(downloadProgressAtom, {
      ...progressById,
      [id]: {
        status: 'downloading',
        fraction: 0,
        ...progressById[id],
        ...changes,
      },
    });
  },
);

export const pauseDownloadAtom = atom(null, async (get, _set, id: string) => {
  await get(abortFunctionsAtom).get(id)?.();
});

/** Deletes a complete region or an unfinished download. */
export const deleteRegionAtom = atom(null, async (get, set, id: string) => {
  set(
    offlineRegionsAtom,
    get(offlineRegionsAtom).filter(region => region.id !== id),
  );
  set(
    regionDownloadsAtom,
    get(regionDownloadsAtom).filter(download => download.id !== id),
  );
  await set(pauseDownloadAtom, id);
  // Nothing reads the files of an unlisted region, and deleteAllRegionsAtom removes any that remain.
  await Promise.allSettled([
    get(servicesAtom).fileSystem.removeDirectory(getRegionDirectory(id)),
  ]);
});

export const deleteAllRegionsAtom = atom(null, async (get, set) => {
  set(offlineRegionsAtom, RESET);
  await Promise.all(
    get(regionDownloadsAtom).map(({id}) => set(deleteRegionAtom, id)),
  );
  await get(servicesAtom).fileSystem.removeDirectory(REGIONS_DIRECTORY);
});

const completeDownloadAtom = atom(
  null,
  async (get, set, region: OfflineRegion) => {
    const downloads = get(regionDownloadsAtom);
    const download = downloads.find(({id}) => id === region.id);
    // The user can delete a download while its last file is being written.
    if (!download) {
      return;
    }
    set(offlineRegionsAtom, [region, ...get(offlineRegionsAtom)]);
    set(
      regionDownloadsAtom,
      downloads.filter(other => other !== download),
    );
    if (download.replacedRegionId !== null) {
      await set(deleteRegionAtom, download.replacedRegionId);
    }
  },
);

export const resumeDownloadAtom = atom(
  null,
  async (get, set, download: RegionDownload) => {
    const {id} = download;
    if (get(downloadProgressAtom)[id]?.status === 'downloading') {
      return;
    }
    set(isDiskFullAtom, false);
    set(updateProgressAtom, id, {status: 'downloading'});
    const controller = new AbortController();
    const result = downloadRegionFiles({
      services: get(servicesAtom),
      download,
      signal: controller.signal,
      onProgress: fraction => set(updateProgressAtom, id, {fraction}),
    });
    get(abortFunctionsAtom).set(id, () => {
      controller.abort();
      return Promise.allSettled([result]);
    });
    try {
      await set(completeDownloadAtom, await result);
    } catch (error) {
      set(updateProgressAtom, id, {
        status: controller.signal.aborted ? 'paused' : 'interrupted',
      });
      if (error instanceof DiskFullError) {
        await set(deleteRegionAtom, id);
        set(isDiskFullAtom, true);
      }
    } finally {
      get(abortFunctionsAtom).delete(id);
    }
  },
);

export const startDownloadAtom = atom(
  null,
  (get, set, fields: Omit<RegionDownload, 'id'>) => {
    const download = {...fields, id: createUuid()};
    set(regionDownloadsAtom, [download, ...get(regionDownloadsAtom)]);
    return set(resumeDownloadAtom, download);
  },
);

export const refreshRegionAtom = atom(
  null,
  (_get, set, {id, name, bbox, cells, sizeBytes}: OfflineRegion) =>
    set(startDownloadAtom, {
      name,
      bbox,
      cells,
      estimatedBytes: sizeBytes,
      replacedRegionId: id,
    }),
);
