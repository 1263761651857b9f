import type { components } from '../api/schema';

export type StationSummary = components['schemas']['StationSummary'];
