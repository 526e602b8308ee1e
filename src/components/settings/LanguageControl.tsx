import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { selectStyles } from '@/components/ui/selectStyles';
import { SPACING } from '@/constants/layout';
import { useSetting } from '@/hooks/useStores';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { joinLabel } from '@/lib/i18n/joinText';
import { LANGUAGE_INFO, LANGUAGES } from '@/lib/i18n/languages';

/** The native picker is an inline wheel on iOS. On Android it is a control that opens a dialog. */
const IS_WHEEL = Platform.OS === 'ios';

export function LanguageControl() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [language, saveLanguage] = useSetting('language');
  const [isWheelExpanded, setIsWheelExpanded] = useState(false);

  const title = t('settings.language');
  const { nativeName } = LANGUAGE_INFO[language];
  const spokenLabel = joinLabel([title, nativeName]);

  const row = (
    <ListRow
      icon="language"
      title={title}
      aria-label={spokenLabel}
      aria-expanded={isWheelExpanded}
      onPress={IS_WHEEL ? () => setIsWheelExpanded(!isWheelExpanded) : undefined}
      trailing={
        <Row gap={SPACING.xs}>
          <AppText color="textSecondary">{nativeName}</AppText>
          <Icon name={isWheelExpanded ? 'chevron-up' : 'chevron-down'} />
        </Row>
      }
    />
  );
  const picker = (
    <Picker
      testID="language-picker"
      accessibilityLabel={spokenLabel}
      prompt={title}
      selectedValue={language}
      onValueChange={saveLanguage}
      style={selectStyles(styles, 'pickerText', { underRow: !IS_WHEEL })}
      itemStyle={styles.pickerText}
      dropdownIconColor={colors.textSecondary}
    >
      {LANGUAGES.map((value) => (
        <Picker.Item key={value} value={value} label={LANGUAGE_INFO[value].nativeName} />
      ))}
    </Picker>
  );

  if (IS_WHEEL) {
    return (
      <ListGroup>
        {row}
        {isWheelExpanded && picker}
      </ListGroup>
    );
  }
  // The row is only drawn. Touches and screen readers reach the native control under it.
  return (
    <ListGroup>
      <View>
        {picker}
        <View aria-hidden style={styles.rowOverlay}>
          {row}
        </View>
      </View>
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pickerText: { color: colors.text },
  underRow: { position: 'absolute', width: '100%', height: '100%' },
  rowOverlay: { backgroundColor: colors.surface, pointerEvents: 'none' },
}));
