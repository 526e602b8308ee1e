import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/ui/Caption';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/hooks/useStores';
import { THEMES } from '@/store/settings';

const THEME_ICONS = { system: 'phone-portrait', light: 'sunny', dark: 'moon' } as const;

export function ThemeControl() {
  const { t } = useTranslation();
  const [theme, saveTheme] = useSetting('theme');
  const options = THEMES.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));
  return (
    <>
      <Caption role="heading">{t('settings.theme')}</Caption>
      <SegmentedControl
        label={t('settings.theme')}
        options={options}
        selectedValue={theme}
        onSelect={saveTheme}
      />
    </>
  );
}
