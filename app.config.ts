// Lets this file import the app's TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import { COLORS } from './src/constants/colors';
import { APP_NAME } from './src/constants/identity';
import { FONT_FAMILIES } from './src/constants/typography';
import { LANGUAGES } from './src/lib/i18n/languages';
import { parseConfig } from './src/services/config';

const BUNDLE_IDENTIFIER = 'app.afterbell.mobile';

const variables = {
  QUOTE_API_URL: process.env.QUOTE_API_URL,
  DATA_SOURCE_NOTES_URL: process.env.DATA_SOURCE_NOTES_URL,
  FALLBACK_SYMBOL: process.env.FALLBACK_SYMBOL,
  FALLBACK_NAME: process.env.FALLBACK_NAME,
};
// An invalid variable fails the build here, rather than the app at launch.
parseConfig(variables);

/** `assetDirectory` is relative to the Expo project root. */
export function createExpoConfig(assetDirectory: string): ExpoConfig {
  const splashImage = `${assetDirectory}/images/splash.png`;
  return {
    name: APP_NAME,
    slug: 'afterbell',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    icon: `${assetDirectory}/images/icon.png`,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: BUNDLE_IDENTIFIER,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: BUNDLE_IDENTIFIER,
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        backgroundImage: `${assetDirectory}/images/adaptive-background.png`,
        foregroundImage: `${assetDirectory}/images/adaptive-foreground.png`,
        monochromeImage: `${assetDirectory}/images/adaptive-monochrome.png`,
      },
    },
    plugins: [
      // Embedded fonts need no loading step before the first frame.
      [
        'expo-font',
        {
          fonts: Object.values(FONT_FAMILIES).map(
            (family) => `${assetDirectory}/fonts/${family}.ttf`,
          ),
        },
      ],
      // The app mirrors itself from its own language setting, so native mirroring is off.
      ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGES }],
      [
        'expo-splash-screen',
        {
          image: splashImage,
          imageWidth: 120,
          backgroundColor: COLORS.light.background,
          dark: { image: splashImage, backgroundColor: COLORS.dark.background },
        },
      ],
    ],
    extra: variables,
  };
}

export default createExpoConfig('./assets');
