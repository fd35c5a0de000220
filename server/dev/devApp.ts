import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import { createProblemHandler } from '../src/middleware/problems.js';
import { createControlRouter } from './control/index.js';
import type { DevContext } from './fakeAdapters.js';

/** The release app, plus CORS for the browser preview and the control routes under `/dev`. */
export function createDevApp(context: DevContext): Express {
  return express()
    .use(cors({ maxAge: 7200, exposedHeaders: ['Retry-After'] }))
    .use('/dev', express.json(), createControlRouter(context), createProblemHandler(context.logger))
    .use(createApp(context));
}
