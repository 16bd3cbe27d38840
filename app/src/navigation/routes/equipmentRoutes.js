export const equipmentRoutes = {};
