export const campus = {};
