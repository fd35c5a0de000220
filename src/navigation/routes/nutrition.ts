export const nutritionRoutes = {};
