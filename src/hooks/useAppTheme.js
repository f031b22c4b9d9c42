import { getMaterial3Theme } from '@pchmn/expo-material3-theme';
import { useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { BRAND_COLOR, STATUS_COLORS } from '../utils/theme';

const BASE_THEMES = { light: MD3LightTheme, dark: MD3DarkTheme };

/** Paper's grey backdrop would lighten a dark screen. */
const BACKDROP_COLORS = { light: '#00000052', dark: '#00000099' };

/** Paper's theme in the wallpaper's colours, light or dark as the system is. */
export default function useAppTheme() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // The library's own hook recomputes the palettes on every render.
  const [theme] = useState(() => getMaterial3Theme(BRAND_COLOR));
  return useMemo(
    () => ({
      ...BASE_THEMES[scheme],
      colors: {
        ...theme[scheme],
        ...STATUS_COLORS[scheme],
        backdrop: BACKDROP_COLORS[scheme],
      },
    }),
    [scheme, theme],
  );
}
