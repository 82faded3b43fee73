import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tones,
} from './colors';
import { fonts, typeScale } from './typography';

const measures = {
  space: {
    none: 0,
    xs: 4,
    sm: 8,
    md: 12,
    gutter: 16,
    field: 20,
    xl: 24,
    xxl: 32,
  },
  radius: { small: 8, input: 14, card: 14, section: 16, sheet: 24, pill: 999 },
  size: { touch: 44, input: 52, button: 54 },
  pressedOpacity: 0.7,
  fonts,
  type: typeScale,
};

export type Theme = typeof measures & {
  dark: boolean;
  colors: Colors;
  tones: Tones;
};

export const lightTheme: Theme = {
  ...measures,
  dark: false,
  colors: lightColors,
  tones: lightTones,
};

export const darkTheme: Theme = {
  ...measures,
  dark: true,
  colors: darkColors,
  tones: darkTones,
};

const systemTheme = (): Theme =>
  Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;

// One listener for the app: with useColorScheme, every text on screen would add its own.
export const useTheme: () => Theme = create<Theme>(set => {
  Appearance.addChangeListener(() => set(systemTheme(), true));
  return systemTheme();
});

/** Makes a `useStyles` hook whose sheet is built once per theme and shared by all its users. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();

  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
