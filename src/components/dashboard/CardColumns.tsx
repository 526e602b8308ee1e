import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectStyles } from '@/components/ui/selectStyles';
import { SPACING } from '@/constants/layout';
import { usePageLayout } from '@/hooks/usePageLayout';

interface CardColumnsProps {
  firstColumn: ReactNode;
  /** The second column. */
  children: ReactNode;
}

/** Two columns on a tablet, stacked on a phone. */
export function CardColumns({ firstColumn, children }: CardColumnsProps) {
  const { isTablet } = usePageLayout();
  const columnStyle = selectStyles(styles, 'spaced', { half: isTablet });
  return (
    <View style={selectStyles(styles, 'spaced', { sideBySide: isTablet })}>
      <View style={columnStyle}>{firstColumn}</View>
      <View style={columnStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
