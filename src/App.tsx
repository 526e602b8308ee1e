import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorSchemeProvider } from '@/components/providers/ColorSchemeProvider';
import { LocaleProvider } from '@/components/providers/LocaleProvider';
import { ReadingsProvider } from '@/components/providers/ReadingsProvider';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { Toast } from '@/components/ui/Toast';
import { ServicesContext } from '@/hooks/useServices';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';
import { StoresContext } from '@/hooks/useStores';
import { RootNavigator } from '@/screens/RootNavigator';
import type { Services } from '@/services/Services';
import { createStores } from '@/store/createStores';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [stores] = useState(() => createStores(services));
  useSplashDismissal();

  // Sheet content sees only the providers above BottomSheetModalProvider.
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ColorSchemeProvider>
                <LocaleProvider>
                  <CrashBoundary>
                    <ReadingsProvider>
                      <PortalProvider>
                        <BottomSheetModalProvider>
                          <RootNavigator />
                        </BottomSheetModalProvider>
                        <Toast />
                      </PortalProvider>
                    </ReadingsProvider>
                  </CrashBoundary>
                </LocaleProvider>
              </ColorSchemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
