import type { Feature } from '../feature';

export const briefings: Feature = {};
