export const settings = { clearFailed: 'x' };
