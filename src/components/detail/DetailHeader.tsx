import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { StableHeightView } from '@/components/charts/StableHeightView';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { usePageLayout } from '@/hooks/usePageLayout';
import { sliceToRange } from '@/lib/charts/ranges';
import { formatClose } from '@/lib/i18n/figures';
import type { PanelProps } from './panelProps';

interface DetailHeaderProps extends PanelProps {
  title: string;
  onBack: () => void;
}

/** The height of the two-line readout, reserved so that a drag does not move the page. */
const READOUT_HEIGHT = 48;

/** The fixed bar. During a drag it shows the selected session, which stays visible when scrolled. */
export function DetailHeader({
  title,
  instrument,
  bars,
  range,
  crosshair,
  onBack,
}: DetailHeaderProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { fontScale } = usePageLayout();
  const index = useStore(crosshair.indexStore);
  const selectedBar = index === null ? undefined : sliceToRange(bars, range)[index];

  return (
    <Row testID="detail-header" gap={0} style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        color="text"
        isTinted={false}
        onPress={onBack}
      />
      <StableHeightView
        crosshair={crosshair}
        style={[styles.title, { minHeight: READOUT_HEIGHT * fontScale }]}
      >
        {selectedBar ? (
          <>
            <AppText variant="heading" align="center" isTabular>
              {formatClose(locale, instrument, selectedBar.close)}
            </AppText>
            <Caption align="center">
              {locale.formatSessionDate(selectedBar.date, 'fullDate')}
            </Caption>
          </>
        ) : (
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
        )}
      </StableHeightView>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -SPACING.sm, paddingVertical: SPACING.xs },
  title: { flex: 1, justifyContent: 'center', marginEnd: MIN_TOUCH_SIZE },
});
