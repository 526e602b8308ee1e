import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the icon font has loaded. Rendering does not wait for it. */
export function useSplashDismissal(): void {
  const [isLoaded, error] = useFonts(Ionicons.font);
  useEffect(() => {
    if (isLoaded || error) hide();
  }, [isLoaded, error]);
}
