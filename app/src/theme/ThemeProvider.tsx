import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './metrics';

const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorsContext>
  );
}

function createPaperTheme(isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const [colors, inverseColors] = isDark
    ? [DARK_COLORS, LIGHT_COLORS]
    : [LIGHT_COLORS, DARK_COLORS];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONTS.medium, fontWeight: 'normal' },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.tones.accent.background,
      onPrimaryContainer: colors.tones.accent.foreground,
      secondaryContainer: colors.tones.accent.background,
      onSecondaryContainer: colors.tones.accent.foreground,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.separator,
      error: colors.danger,
      inverseSurface: inverseColors.fill,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
    },
  };
}
