import type { science as english } from '../en/science';

export const science: typeof english = {};
