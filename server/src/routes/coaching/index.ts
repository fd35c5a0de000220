import type { Route } from '../defineRoute.js';
import { macroTargetRoutes } from './macroTargets.js';
import { memberRoutes } from './members.js';

export const coachingRoutes: Route[] = [...memberRoutes, ...macroTargetRoutes];
