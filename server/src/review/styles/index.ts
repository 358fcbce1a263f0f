import { hash } from 'node:crypto';

import { blocks } from './blocks';
import { controls } from './controls';
import { layout } from './layout';
import { theme } from './theme';

export const FONT_CUTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];

const fonts = FONT_CUTS.map(
  (cut) => `
@font-face {
  font-family: Montserrat; font-weight: ${Number.parseInt(cut)}; font-display: swap;
  src: url(${cut}.ttf);
}`,
);

// Kept in modules, so that the built server needs no file beside its bundle.
export const STYLESHEET = [...fonts, theme, controls, blocks, layout].join('');
export const STYLESHEET_VERSION = hash('sha256', STYLESHEET).slice(0, 12);
