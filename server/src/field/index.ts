import type { Feature } from '../feature';

export const field: Feature = {};
