import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { usePageLayout } from '@/hooks/usePageLayout';
import { createThemedStyles } from '@/hooks/useTheme';

interface PageProps extends Pick<ScrollViewProps, 'refreshControl' | 'testID' | 'children'> {
  header?: ReactNode;
  footer?: ReactNode;
  /** Hides the page from screen readers while a sheet covers it. */
  isCovered?: boolean;
}

/** A screen's frame: a fixed header and footer around one centered, scrolling column. */
export function Page({ header, footer, isCovered = false, children, ...scrollProps }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentWidth } = usePageLayout();
  return (
    <View aria-hidden={isCovered} style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[styles.header, { width: contentWidth }]}>{header}</View>
      <ScrollView {...scrollProps} contentContainerStyle={styles.scrollContent}>
        <View
          style={[
            styles.column,
            { width: contentWidth, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: { alignSelf: 'center' },
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
}));
