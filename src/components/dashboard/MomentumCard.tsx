import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { selectStyles } from '@/components/ui/selectStyles';
import { SPACING } from '@/constants/layout';
import { usePageLayout } from '@/hooks/usePageLayout';
import { useReadings } from '@/hooks/useReadings';
import { GaugeCard, type OpenDetailProps } from './GaugeCard';
import { MomentumRow } from './MomentumRow';

export function MomentumCard({ onOpenDetail }: OpenDetailProps) {
  const { momentumReadings } = useReadings();
  const { isTablet } = usePageLayout();
  // The outer View keeps the card from growing to fill a tall page.
  return (
    <View>
      <GaugeCard gauge="momentum" onOpenDetail={onOpenDetail}>
        {momentumReadings.length > 0 && (
          <View style={selectStyles(styles, 'spaced', { sideBySide: isTablet })}>
            {momentumReadings.map((reading) => (
              <View key={reading.symbol} style={selectStyles(styles, 'spaced', { half: isTablet })}>
                <Divider />
                <MomentumRow
                  reading={reading}
                  onPress={() => onOpenDetail('momentum', reading.symbol)}
                />
              </View>
            ))}
          </View>
        )}
      </GaugeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { rowGap: SPACING.md },
  sideBySide: { flexDirection: 'row', columnGap: 46 },
  half: { flex: 1 },
});
