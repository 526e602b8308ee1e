import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { LocaleContext } from '@/hooks/useLocale';
import { useSetting } from '@/hooks/useStores';
import { createLocale } from '@/lib/i18n/createLocale';

/** Messages, formats and layout direction change together, in one render and with no restart. */
export function LocaleProvider({ children }: PropsWithChildren) {
  const [language] = useSetting('language');
  const locale = useMemo(() => createLocale(language), [language]);
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.i18n}>
        <View testID="layout-root" style={{ flex: 1, direction: locale.direction }}>
          {children}
        </View>
      </I18nextProvider>
    </LocaleContext>
  );
}
