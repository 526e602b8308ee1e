import { useFonts } from 'expo-font';
import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '@/constants/typography';
import { LANGUAGE_INFO } from '@/lib/i18n/languages';
import { matchLanguage } from '@/lib/i18n/matchLanguage';
import { readRecord } from '@/services/storage/records';
import { createSettingsSchema } from '@/store/settings';
import boldFont from '../../assets/fonts/Inter-Bold.ttf';
import mediumFont from '../../assets/fonts/Inter-Medium.ttf';
import regularFont from '../../assets/fonts/Inter-Regular.ttf';
import semiboldFont from '../../assets/fonts/Inter-SemiBold.ttf';
import { appStorage, environment } from '../devServices';
import './preview.css';

const FONTS = {
  [FONT_FAMILIES.regular]: regularFont,
  [FONT_FAMILIES.medium]: mediumFont,
  [FONT_FAMILIES.semibold]: semiboldFont,
  [FONT_FAMILIES.bold]: boldFont,
};

/** Supplies what the browser lacks: the embedded fonts, and a `dir` for start and end spacing. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const [areFontsLoaded] = useFonts(FONTS);
  const language = useSyncExternalStore(subscribeToStorage, readLanguage);
  const htmlProps = { lang: language, dir: LANGUAGE_INFO[language].isRightToLeft ? 'rtl' : 'ltr' };
  return (
    <View {...htmlProps} style={styles.frame}>
      {areFontsLoaded && children}
    </View>
  );
}

function subscribeToStorage(listener: () => void) {
  const subscription = appStorage.addOnValueChangedListener(listener);
  return () => subscription.remove();
}

function readLanguage() {
  const deviceLanguage = matchLanguage(environment.languageTags);
  return (
    readRecord(appStorage, 'settings', createSettingsSchema(deviceLanguage))?.language ??
    deviceLanguage
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
