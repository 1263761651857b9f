import type { fisheries as english } from '../en/fisheries';

export const fisheries: typeof english = {};
