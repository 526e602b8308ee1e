import { Appearance, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { readEnvironment } from '@/services/environment';
import { createNetInfoMonitor } from '@/services/network/netInfoMonitor';
import { createHttpQuoteSource } from '@/services/quotes/httpQuoteSource';
import type { Services } from '@/services/Services';
import { createFakeServices } from './fakes/fakeServices';
import { scenarioStore } from './scenarioStore';

const SAMPLE_NOTES_URL = 'https://example.com/afterbell/data-sources';

export const environment = readEnvironment();
const { quoteApiUrl, dataSourceNotesUrl } = environment.config;

export const isLive = quoteApiUrl !== null;

/** Sample closes, live closes and a release build never share storage. */
export const appStorage = createMMKV({ id: isLive ? 'afterbell-live' : 'afterbell-sample' });

/** Writes stop once `isRunning` returns false, as they would when a real process ends. */
export function createDevServices(isRunning: () => boolean): Services {
  const fakes = createFakeServices(scenarioStore);
  const liveServices =
    quoteApiUrl === null
      ? {}
      : {
          quoteSource: createHttpQuoteSource(quoteApiUrl, fakes.clock),
          network: createNetInfoMonitor(),
        };

  return {
    ...environment,
    ...fakes,
    ...liveServices,
    config: { ...environment.config, dataSourceNotesUrl: dataSourceNotesUrl ?? SAMPLE_NOTES_URL },
    storage: {
      getString: (key) => appStorage.getString(key),
      set: (key, value) => {
        if (isRunning()) appStorage.set(key, value);
      },
      remove: (key) => isRunning() && appStorage.remove(key),
    },
    setNativeColorScheme: (colorScheme) => {
      if (Platform.OS !== 'web') Appearance.setColorScheme(colorScheme);
    },
  };
}
