import {join} from 'node:path';

import {ImportError} from '../ImportError.js';
import type {Bounds} from './osmFeature.js';
import {runOsmium} from './osmium.js';

type FileInfo = {
  header: {boxes: Bounds[]};
  data: {
    bbox: Bounds;
    objects_ordered: boolean;
    multiple_versions: boolean;
    minid: {nodes: number; ways: number};
  };
};

async function readFileInfo(filePath: string): Promise<FileInfo> {
  const task = `read ${filePath}, which is truncated or is not an .osm.pbf or .osm extract`;
  return JSON.parse(
    await runOsmium(task, [
      'fileinfo',
      '--extended',
      '--json',
      '--no-crc',
      filePath,
    ]),
  );
}

function validateObjects(extractPath: string, {data}: FileInfo): void {
  if (!data.objects_ordered) {
    throw new ImportError(
      `${extractPath} is not sorted by type and id. Run "osmium sort" on it.`,
    );
  }
  if (data.multiple_versions) {
    throw new ImportError(
      `${extractPath} has several versions of one object. Run "osmium time-filter" on it.`,
    );
  }
  if (data.minid.nodes < 0 || data.minid.ways < 0) {
    throw new ImportError(
      `${extractPath} has negative ids. Run "osmium renumber" on it.`,
    );
  }
}

/**
 * Validates the whole extract and returns the bounds in its header, or else those of its streets.
 * The bounds of all its nodes would include ferry routes and borders far outside the region.
 */
export async function readExtractBounds(
  extractPath: string,
  temporaryDirectory: string,
): Promise<Bounds> {
  const extractInfo = await readFileInfo(extractPath);
  validateObjects(extractPath, extractInfo);

  const streetsPath = join(temporaryDirectory, 'streets.osm.pbf');
  const task = `extract the streets of ${extractPath}`;
  await runOsmium(task, [
    'tags-filter',
    extractPath,
    'w/highway',
    `--output=${streetsPath}`,
  ]);
  const nodeCount = await runOsmium(task, [
    'fileinfo',
    '--extended',
    '--get=data.count.nodes',
    streetsPath,
  ]);
  if (Number(nodeCount) === 0) {
    throw new ImportError(
      `${extractPath} has no streets. Import a complete, unfiltered extract.`,
    );
  }
  return (
    extractInfo.header.boxes[0] ?? (await readFileInfo(streetsPath)).data.bbox
  );
}
