import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { RADIUS, SPACING } from '@/constants/layout';

interface GaugeCardSkeletonProps {
  rowCount: number;
}

export function GaugeCardSkeleton({ rowCount }: GaugeCardSkeletonProps) {
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.md}>
        <SkeletonBlock width={36} height={36} radius={RADIUS.tile} />
        <View style={styles.title}>
          <SkeletonBlock width="40%" height={14} />
          <SkeletonBlock width="65%" height={10} />
        </View>
      </Row>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonBlock key={index} height={38} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  title: { flex: 1, gap: 6 },
});
