import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context.js';
import { createProblemHandler, rejectUnknownRoute } from './middleware/problems.js';
import { createRequestLog } from './middleware/requestLog.js';
import { createRouter } from './routes/createRouter.js';
import { routes } from './routes/index.js';
import { FORM_PATHS } from './routes/settings/deletionPages.js';

const MAX_JSON_BYTES = 256 * 1024;
const LOCAL_PROXY_ADDRESSES = ['127.0.0.1', '::1'];

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT ?? LOCAL_PROXY_ADDRESSES);
  app.set('etag', false);
  app.use(createRequestLog(context.logger));
  // Access depends on bearer tokens and signed URLs, never on cookies, so other origins may load media.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // The HTTP clients of iOS and Android cache responses on disk, where they would outlast a sign-out.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BYTES }));
  app.post([...FORM_PATHS], express.urlencoded());
  app.use(createRouter(context, routes));
  app.use(rejectUnknownRoute);
  app.use(createProblemHandler(context.logger));
  return app;
}
