import * as eva from '@eva-design/eva';

import { darkColors, lightColors } from './colors';

export const themes = {
  light: { ...eva.light, ...lightColors },
  dark: { ...eva.dark, ...darkColors },
};

/** UI Kitten compiles every mapped component at start-up, so this lists only those in use. */
export const mapping = {
  ...eva.mapping,
  components: { Text: eva.mapping.components.Text },
} as typeof eva.mapping;
