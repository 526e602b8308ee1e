import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StableHeightView } from '@/components/charts/StableHeightView';
import { getSignTone } from '@/components/readings/appearance';
import { YieldSource } from '@/components/readings/YieldSource';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { isFundSymbol, type Instrument } from '@/constants/instruments';
import { BP_PER_PERCENT } from '@/constants/rules';
import { useBarsToSelection } from '@/hooks/useCrosshair';
import { useLocale } from '@/hooks/useLocale';
import { computeReturnPct } from '@/lib/arithmetic';
import { getItem } from '@/lib/collections';
import type { AppLocale } from '@/lib/i18n/createLocale';
import { formatClose } from '@/lib/i18n/figures';
import { joinLabel } from '@/lib/i18n/joinText';
import type { PanelProps } from './panelProps';

/** The close, change and date of the selected session. */
export function QuoteReadout({ instrument, bars, crosshair }: PanelProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const selectedBars = useBarsToSelection(crosshair, bars);
  const { date, close } = getItem(selectedBars, -1);
  const previousBar = selectedBars.at(-2);

  const closeText = formatClose(locale, instrument, close);
  const changeTag = previousBar && getChangeTag(locale, instrument, previousBar.close, close);
  const dateText = t('detail.closeDate', { date: locale.formatSessionDate(date, 'fullDate') });

  return (
    <StableHeightView testID="quote" crosshair={crosshair}>
      {isFundSymbol(instrument) ? (
        <Caption>{`${locale.embedText(instrument)} · ${t(`funds.${instrument}.name`)}`}</Caption>
      ) : (
        <YieldSource tenor={instrument} />
      )}
      <View accessible aria-label={joinLabel([closeText, changeTag?.label, dateText])}>
        <Row isWrapping>
          <AppText variant="quote" isTabular>
            {closeText}
          </AppText>
          {changeTag && <Tag {...changeTag} />}
        </Row>
        <Caption>{dateText}</Caption>
      </View>
    </StableHeightView>
  );
}

/** A yield's daily change has no tone, because the gauges do not score it. */
function getChangeTag(
  locale: AppLocale,
  instrument: Instrument,
  previousClose: number,
  close: number,
) {
  if (isFundSymbol(instrument)) {
    const changePct = computeReturnPct(previousClose, close);
    return { label: locale.formatSignedPercentage(changePct, 2), tone: getSignTone(changePct, 2) };
  }
  const value = locale.formatSignedNumber((close - previousClose) * BP_PER_PERCENT, 0);
  return { label: locale.t('units.basisPoints', { value }) };
}
