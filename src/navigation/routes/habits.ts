export const habitsRoutes = {};
