export const segmentsRoutes = {};
