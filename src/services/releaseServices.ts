import { Appearance } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { unavailableBilling } from './billing/unavailableBilling';
import { systemClock } from './clock';
import { readEnvironment } from './environment';
import { createNetInfoMonitor } from './network/netInfoMonitor';
import { createQueryClient } from './queryClient';
import { createHttpQuoteSource } from './quotes/httpQuoteSource';
import type { Services } from './Services';

/** docs/building.md shows how to connect a store as `billing` and an ad network as `AdBanner`. */
export function createReleaseServices(): Services {
  const environment = readEnvironment();
  const { quoteApiUrl } = environment.config;
  return {
    ...environment,
    quoteSource: quoteApiUrl === null ? null : createHttpQuoteSource(quoteApiUrl, systemClock),
    billing: unavailableBilling,
    AdBanner: null,
    // By default MMKV discards every record after one checksum error.
    storage: createMMKV({ id: 'afterbell', recoveryStrategy: 'recover-on-error' }),
    clock: systemClock,
    network: createNetInfoMonitor(),
    queryClient: createQueryClient(),
    setNativeColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  };
}
