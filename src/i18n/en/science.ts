export const science = {};
