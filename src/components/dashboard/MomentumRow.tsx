import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MACD_APPEARANCE, RSI_TONES } from '@/components/readings/appearance';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { TONES } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { classifyMacd, type MomentumReading } from '@/lib/gauges/momentum';
import { describeCross } from '@/lib/i18n/readingText';
import { formatRsi } from '@/lib/i18n/figures';
import { joinLabel } from '@/lib/i18n/joinText';
import { describeStaleFund } from '@/lib/i18n/statusText';
import { RsiMeter } from './RsiMeter';

interface MomentumRowProps {
  reading: MomentumReading;
  onPress: () => void;
}

export function MomentumRow({ reading, onPress }: MomentumRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { series } = useReadings();

  const macdState = classifyMacd(reading.hist);
  const { icon, tone } = MACD_APPEARANCE[macdState];
  const rsiText = formatRsi(locale, reading.rsi);
  const bandText = t(`momentum.band.${reading.rsiBand}`);
  const macdText = t(`momentum.macd.${macdState}`);
  const crossText = describeCross(locale, reading);
  const staleText = describeStaleFund(locale, series, 'momentum', reading.symbol);

  return (
    <Touchable
      aria-label={joinLabel([
        reading.symbol,
        `RSI ${rsiText}`,
        bandText,
        macdText,
        crossText,
        staleText,
      ])}
      accessibilityHint={t('gauges.hint')}
      onPress={onPress}
    >
      <Row isWrapping isJustified>
        <AppText weight="semibold">{reading.symbol}</AppText>
        <Row isWrapping>
          <Caption>RSI</Caption>
          <AppText weight="semibold" isTabular>
            {rsiText}
          </AppText>
          <Tag label={bandText} tone={RSI_TONES[reading.rsiBand]} />
        </Row>
      </Row>
      <RsiMeter rsi={reading.rsi} />
      <Row gap={10}>
        <Icon name={icon} size={20} color={TONES[tone].text} />
        <View style={styles.macd}>
          <AppText variant="label" weight="medium">
            {macdText}
          </AppText>
          <Caption>{crossText}</Caption>
          {staleText !== null && <Caption color="caution">{staleText}</Caption>}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ macd: { flex: 1 } });
