import {Router} from 'express';

import {sendCompressedJson} from '../http/sendCompressedJson.js';
import type {RoutingEngine} from './routingEngine.js';

export function createRoutingRouter(routingEngine: RoutingEngine): Router {
  return Router().post('/route', async (request, response) => {
    const routes = await routingEngine.findRoutes(request.body);
    await sendCompressedJson(response, JSON.stringify({routes}));
  });
}
