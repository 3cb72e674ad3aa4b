import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors';

function createTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.divider,
      surfaceVariant: colors.inset,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function useColors() {
  return useTheme().colors;
}

/** Returns a hook that gives `createStyles(colors)` for the current theme, built once per theme. */
export function createStylesHook(createStyles) {
  const stylesByIsDark = new Map();
  return function useStyles() {
    const { dark: isDark, colors } = useTheme();
    if (!stylesByIsDark.has(isDark)) {
      stylesByIsDark.set(isDark, createStyles(colors));
    }
    return stylesByIsDark.get(isDark);
  };
}
