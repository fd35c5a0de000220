import { Router } from 'express';
import type { Context } from '../context.js';
import type { Route } from './defineRoute.js';

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) => route.serve(context, request, response));
  }
  return router;
}
