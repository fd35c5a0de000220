import type { Route } from '../defineRoute.js';
import { checkInRoutes } from './checkIns.js';
import { macroTargetRoutes } from '../nutrition/macroTargets.js';
import { memberRoutes } from './members.js';
import { staffNoteRoutes } from './staffNotes.js';

export const coachingRoutes: Route[] = [
  ...memberRoutes,
  ...macroTargetRoutes,
  ...staffNoteRoutes,
  ...checkInRoutes,
];
