import type { Feature } from '../feature';

export const duress: Feature = {};
