import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useCloseSheet } from '@/hooks/useCloseSheet';

/** Closes the enclosing Sheet on Android's back button. */
export function SheetBackHandler() {
  const closeSheet = useCloseSheet();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [closeSheet]);

  return null;
}
