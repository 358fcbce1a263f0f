import type { Feature } from '../feature';

export const marketplace: Feature = {};
