import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useStores';
import { ColorSchemeContext } from '@/hooks/useTheme';

/** Resolves the theme setting, and applies it to the status bar, the window and native dialogs. */
export function ColorSchemeProvider({ children }: PropsWithChildren) {
  const { setNativeColorScheme } = useServices();
  const [theme] = useSetting('theme');
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? deviceScheme : theme;

  useLayoutEffect(() => {
    setNativeColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme, setNativeColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
