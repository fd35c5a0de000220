import type { Route } from '../defineRoute.js';
import { fileRoutes } from './files.js';
import { submissionRoutes } from './submissions.js';

export const mediaRoutes: Route[] = [...fileRoutes, ...submissionRoutes];
