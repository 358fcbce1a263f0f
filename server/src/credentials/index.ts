import type { Feature } from '../feature';

export const credentials: Feature = {};
