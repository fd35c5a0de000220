import { type RequestHandler, Router } from 'express';
import type { Context } from '../context.js';
import type { Route } from './defineRoute.js';

/** The first segment of `path`, or the one after `/members/{memberId}`. */
function getResourceName(path: string): string | undefined {
  return /^(?:\/members\/[^/]+)?\/([^/]+)/.exec(path)?.[1];
}

/** Express tests a router's routes one by one, so each resource has a router of its own. */
export function createRouter(context: Context, routes: Route[]): RequestHandler {
  const routersByResource = new Map<string | undefined, Router>();
  for (const route of routes) {
    const resourceName = getResourceName(route.path);
    const router = routersByResource.get(resourceName) ?? Router();
    routersByResource.set(resourceName, router);
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) => route.serve(context, request, response));
  }
  return (request, response, next) => {
    const router = routersByResource.get(getResourceName(request.path));
    return router ? router(request, response, next) : next();
  };
}
