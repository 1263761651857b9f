import type { medical as english } from '../en/medical';

export const medical: typeof english = {};
