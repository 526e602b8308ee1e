import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAUGE_ICONS } from '@/components/readings/appearance';
import { ScoreTag } from '@/components/readings/ScoreTag';
import { UnavailableRow } from '@/components/readings/UnavailableRow';
import { AccessoryRow } from '@/components/ui/AccessoryRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Inset } from '@/components/ui/Inset';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { GAUGE_INPUTS, type Gauge, type Instrument } from '@/constants/instruments';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { describeStatusDate } from '@/lib/i18n/statusText';
import { formatScoreLabel } from '@/lib/i18n/figures';
import { joinLabel } from '@/lib/i18n/joinText';

export interface OpenDetailProps {
  onOpenDetail: (gauge: Gauge, instrument: Instrument) => void;
}

interface GaugeCardProps extends OpenDetailProps {
  gauge: Gauge;
  children: ReactNode;
}

/** The frame of a gauge: its title, score, and stale or unavailable state. */
export function GaugeCard({ gauge, onOpenDetail, children }: GaugeCardProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { scores, statuses } = useReadings();
  const score = scores[gauge];
  const status = statuses[gauge];

  const isStale = status.state === 'stale';
  const title = t(`gauges.${gauge}.title`);
  const subtitle = describeStatusDate(locale, status) ?? t(`gauges.${gauge}.subtitle`);
  const openDetail = () => onOpenDetail(gauge, GAUGE_INPUTS[gauge][0]);

  // The whole card is a touch target. Screen readers get the header instead, so rows stay reachable.
  return (
    <Touchable
      testID={`${gauge}-card`}
      accessible={false}
      onPress={openDetail}
      style={styles.growing}
    >
      <Card style={styles.growing}>
        <Touchable
          aria-label={joinLabel([
            title,
            formatScoreLabel(locale, score),
            isStale && t('states.stale'),
            subtitle,
          ])}
          accessibilityHint={t('gauges.hint')}
          hitSlop={SPACING.xs}
          onPress={openDetail}
        >
          <AccessoryRow
            leading={<IconTile name={GAUGE_ICONS[gauge]} />}
            titleVariant="heading"
            title={title}
            subtitle={subtitle}
            trailing={
              <Row gap={SPACING.xs} isWrapping>
                {isStale && <Tag label={t('states.stale')} tone="caution" icon="time" />}
                <ScoreTag score={score} />
              </Row>
            }
            hasChevron
          />
        </Touchable>
        {score === null && (
          <Inset style={styles.unavailable}>
            <UnavailableRow
              status={status}
              showsSymbols={status.symbols.length < GAUGE_INPUTS[gauge].length}
            />
          </Inset>
        )}
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  unavailable: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
});
