import type { campus as english } from '../en/campus';

export const campus: typeof english = {};
