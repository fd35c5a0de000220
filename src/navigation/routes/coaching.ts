export const coachingRoutes = {};
