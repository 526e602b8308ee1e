import type { QueryClient } from '@tanstack/react-query';
import type { AdBanner } from './ads/AdBanner';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock';
import type { AppConfig } from './config';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { QuoteSource } from './quotes/QuoteSource';
import type { KeyValueStorage } from './storage/records';

/** Everything that the app needs from outside. An entry point passes it to `App`. */
export interface Services {
  config: AppConfig;
  appVersion: string;
  /** Null when no endpoint is configured. */
  quoteSource: QuoteSource | null;
  billing: Billing;
  /** Null when no ad network is connected. */
  AdBanner: AdBanner | null;
  storage: KeyValueStorage;
  clock: Clock;
  network: NetworkMonitor;
  queryClient: QueryClient;
  /** The device's preferred languages as BCP-47 tags. */
  languageTags: readonly string[];
  /** Sets the color scheme of native views and dialogs. `unspecified` follows the device. */
  setNativeColorScheme: (colorScheme: 'light' | 'dark' | 'unspecified') => void;
}
