export const detailRoutes = {};
