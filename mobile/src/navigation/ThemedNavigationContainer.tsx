import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { useTheme } from '../theme';

export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.text,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.divider,
        notification: colors.destructive,
      },
    }),
    [isDark, colors],
  );
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
