import type { Feature } from '../feature';

export const details: Feature = {};
