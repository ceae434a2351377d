import {join, resolve} from 'node:path';

/** Holds one subdirectory per data version of one database. */
export function getDatasetDirectory(
  dataDirectory: string,
  datasetId: string,
): string {
  return resolve(dataDirectory, 'routing', datasetId);
}

export function getGraphPath(versionDirectory: string): string {
  return join(versionDirectory, 'graph.tar');
}
