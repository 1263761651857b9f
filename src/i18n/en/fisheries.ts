export const fisheries = {};
