import type { Feature } from '../feature';

export const organizations: Feature = {};
