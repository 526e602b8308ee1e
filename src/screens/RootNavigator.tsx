import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { COLORS } from '@/constants/colors';
import { useLaunchVerification } from '@/hooks/queries/useBillingQueries';
import { useLocale } from '@/hooks/useLocale';
import { useAppColorScheme } from '@/hooks/useTheme';
import { DashboardScreen } from './DashboardScreen';
import { DetailScreen } from './DetailScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

export function RootNavigator() {
  const colorScheme = useAppColorScheme();
  const { direction } = useLocale();
  const animation = useReducedMotion() ? 'none' : 'default';
  useLaunchVerification();

  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]} direction={direction}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        {/* iOS 26 swipes back from anywhere by default, which would take drags from the charts. */}
        <Stack.Screen
          name="Detail"
          component={DetailScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
