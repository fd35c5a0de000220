import type { Route } from '../defineRoute.js';
import { blockRoutes } from './blocks.js';
import { moderationRoutes } from './moderation.js';
import { postRoutes } from './posts.js';
import { topicRoutes } from './topics.js';

export const communityRoutes: Route[] = [...topicRoutes, ...postRoutes, ...blockRoutes, ...moderationRoutes];
