import type {Express} from 'express';
import type {Pool} from 'pg';
import type {Logger} from 'pino';

import {createConfirmationsRouter} from './confirmations/confirmationsRouter.js';
import {createEntitlementsRouter} from './entitlements/entitlementsRouter.js';
import type {ReceiptVerifiers} from './entitlements/ReceiptVerifier.js';
import {createHealthRouter} from './health/healthRouter.js';
import {createHoursRouter} from './hours/hoursRouter.js';
import {createHttpApp} from './http/createHttpApp.js';
import {createRegionsRouter} from './regions/regionsRouter.js';
import {createReportsRouter} from './reports/reportsRouter.js';
import {createRestroomsRouter} from './restrooms/restroomsRouter.js';
import type {RoutingEngine} from './routing/routingEngine.js';
import {createRoutingRouter} from './routing/routingRouter.js';
import {createSearchRouter} from './search/searchRouter.js';
import type {Settings} from './settings.js';
import {createSourcesRouter} from './sources/sourcesRouter.js';
import type {TileService} from './tiles/tileService.js';
import {createTilesRouter} from './tiles/tilesRouter.js';

type AppDependencies = {
  settings: Settings;
  logger: Logger;
  pool: Pool;
  receiptVerifiers: ReceiptVerifiers;
  routingEngine: RoutingEngine;
  tileService: TileService;
};

export function createApp({
  settings,
  logger,
  pool,
  receiptVerifiers,
  routingEngine,
  tileService,
}: AppDependencies): Express {
  return createHttpApp(settings, logger, [
    createRestroomsRouter(pool, settings.supportedCountries),
    createRoutingRouter(routingEngine),
    createTilesRouter(tileService),
    createSearchRouter(pool),
    createConfirmationsRouter(pool),
    createReportsRouter(pool),
    createHoursRouter(pool),
    createEntitlementsRouter(pool, receiptVerifiers),
    createRegionsRouter(pool, tileService),
    createSourcesRouter(pool),
    createHealthRouter(pool),
  ]);
}
