export const medical = {};
