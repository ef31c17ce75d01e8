import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { lightTheme, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(buildStyles(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

/** Makes one style for each token. On the web a registered style is a cached class, and renders faster than an inline one. */
export function createStylesByKey<Key extends string, Token>(
  tokens: Record<Key, Token>,
  buildStyle: (token: Token) => TextStyle,
): Record<Key, TextStyle> {
  const entries = Object.entries<Token>(tokens).map(([key, token]) => [key, buildStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Key, TextStyle>);
}
