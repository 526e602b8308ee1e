import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { parseConfig } from './config';
import type { Services } from './Services';

/** Reads the build's configuration and the device's languages. */
export function readEnvironment(): Pick<Services, 'config' | 'appVersion' | 'languageTags'> {
  return {
    config: parseConfig(Constants.expoConfig?.extra ?? {}),
    appVersion: Constants.expoConfig?.version ?? '',
    languageTags: getLocales().map((locale) => locale.languageTag),
  };
}
