import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SheetHeaderProps {
  title: string;
  onBack?: () => void;
}

export function SheetHeader({ title, onBack }: SheetHeaderProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Row>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          color="textSecondary"
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        align={onBack ? 'center' : 'start'}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        color="textSecondary"
        onPress={closeSheet}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
