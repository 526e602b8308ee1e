import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { INSTRUMENTS } from '@/constants/instruments';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { formatInstrumentName } from '@/lib/i18n/figures';

/** Names the source that each series' last response gave. */
export function SourceList() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { series, fallbackName } = useReadings();
  return (
    <Card style={styles.card}>
      <AppText role="heading" weight="semibold">
        {t('notes.sourcesTitle')}
      </AppText>
      {INSTRUMENTS.map((instrument) => {
        const isFallback = instrument === '2Y' && fallbackName !== null;
        const name = isFallback ? fallbackName : formatInstrumentName(locale, instrument);
        const source = series[instrument].bars.at(-1)?.source ?? t('notes.notLoaded');
        return (
          <Row key={instrument} accessible testID={`source-${instrument}`} isWrapping isJustified>
            <AppText variant="label" weight="medium">
              {locale.embedText(name)}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {locale.embedText(source)}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
