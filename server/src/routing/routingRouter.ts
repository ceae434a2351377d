import {Router} from 'express';

import type {RoutingEngine} from './routingEngine.js';

export function createRoutingRouter(routingEngine: RoutingEngine): Router {
  return Router().post('/route', async (request, response) => {
    response.json({routes: await routingEngine.findRoutes(request.body)});
  });
}
