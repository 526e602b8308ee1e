import { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import { useSetting } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';
import { LANGUAGE_INFO, LANGUAGES, type Language } from '@/lib/i18n/languages';

/** The native picker is an inline wheel on iOS. On Android it is a control that opens a dialog. */
const IS_WHEEL = Platform.OS === 'ios';

export function LanguageControl() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [language, saveLanguage] = useSetting('language');
  const [isWheelExpanded, setIsWheelExpanded] = useState(false);
  const pickerRef = useRef<Picker<Language>>(null);

  function handleRowPress() {
    if (IS_WHEEL) setIsWheelExpanded(!isWheelExpanded);
    else pickerRef.current?.focus();
  }

  const picker = (
    <Picker
      ref={pickerRef}
      testID="language-picker"
      accessibilityLabel={t('settings.language')}
      prompt={t('settings.language')}
      selectedValue={language}
      onValueChange={saveLanguage}
      style={styles.picker}
      itemStyle={styles.wheelItem}
    >
      {LANGUAGES.map((value) => (
        <Picker.Item key={value} value={value} label={LANGUAGE_INFO[value].nativeName} />
      ))}
    </Picker>
  );

  return (
    <ListGroup>
      <View>
        <ListRow
          icon="language"
          title={t('settings.language')}
          aria-valuetext={LANGUAGE_INFO[language].nativeName}
          aria-expanded={IS_WHEEL ? isWheelExpanded : undefined}
          onPress={handleRowPress}
          trailing={
            <Row gap={SPACING.xs}>
              <AppText color="textSecondary">{LANGUAGE_INFO[language].nativeName}</AppText>
              <Icon name={isWheelExpanded ? 'chevron-up' : 'chevron-down'} />
            </Row>
          }
        />
        {/* The dialog's control lies transparent over the row. Screen readers use the row. */}
        {!IS_WHEEL && (
          <View aria-hidden style={styles.dialogControl}>
            {picker}
          </View>
        )}
      </View>
      {isWheelExpanded && picker}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { flexGrow: 1, color: colors.text },
  wheelItem: { color: colors.text },
  dialogControl: { position: 'absolute', inset: 0, opacity: 0 },
}));
