import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { APP_NAME } from '@/constants/identity';
import { SPACING } from '@/constants/layout';
import { useCurrentMinute } from '@/hooks/useClock';
import { useLocale } from '@/hooks/useLocale';
import { describeMarketStatus } from '@/lib/i18n/statusText';

interface DashboardHeaderProps {
  onOpenSettings: () => void;
}

export function DashboardHeader({ onOpenSettings }: DashboardHeaderProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useCurrentMinute();
  return (
    <Row gap={10} style={styles.header}>
      <Logo size={36} />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {APP_NAME}
        </AppText>
        <Caption>{describeMarketStatus(locale, now)}</Caption>
      </View>
      <IconButton
        icon="settings"
        label={t('settings.title')}
        color="accent"
        onPress={onOpenSettings}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: 10 },
  text: { flex: 1 },
});
