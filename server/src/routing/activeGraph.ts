import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {Actor} from '@valhallajs/valhallajs';
import type {Pool} from 'pg';

import {ApiError} from '../http/ApiError.js';
import {
  getDatasetDirectory,
  getGraphPath,
} from '../imports/osm/datasetPaths.js';
import {getOsmDataset} from '../imports/osm/osmDataset.js';
import {createValhallaConfig} from './valhallaConfig.js';

const VERSION_POLL_INTERVAL_MS = 1000;

// No entry is ever deleted. The binding keys its per-thread state by an Actor's memory address and
// never frees it, so an Actor allocated where a collected one was would route on the old graph.
const actorsByGraphPath = new Map<string, Actor>();

function openGraph(graphPath: string): Actor {
  const actor =
    actorsByGraphPath.get(graphPath) ??
    new Actor(createValhallaConfig(graphPath));
  actorsByGraphPath.set(graphPath, actor);
  return actor;
}

/** Polls for the active data version, so that routing neither waits for nor needs the database. */
export function watchActiveGraph(pool: Pool, dataDirectory: string) {
  let activeActor: Actor | undefined;

  async function loadActiveGraph(): Promise<Actor> {
    const {id, activeVersion} = await getOsmDataset(pool);
    if (!activeVersion) {
      throw new ApiError(
        'no_route',
        'No OpenStreetMap extract has been imported',
      );
    }
    const graphPath = getGraphPath(
      join(getDatasetDirectory(dataDirectory, id), activeVersion),
    );
    if (!existsSync(graphPath)) {
      activeActor = undefined;
      throw new ApiError(
        'service_unavailable',
        `DATA_DIRECTORY has no routing graph for data version ${activeVersion}`,
      );
    }
    activeActor = openGraph(graphPath);
    return activeActor;
  }

  const pollTimer = setInterval(() => {
    if (activeActor) {
      // The loaded graph keeps serving. Without one, each request repeats the load and gets its error.
      loadActiveGraph().catch(() => {});
    }
  }, VERSION_POLL_INTERVAL_MS).unref();

  return {
    getActor: async () => activeActor ?? loadActiveGraph(),
    close: () => clearInterval(pollTimer),
  };
}
