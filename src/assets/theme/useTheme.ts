import type { Theme } from '.';

import { createContext, use } from 'react';

import { themes } from '.';

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}
