import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SHEET_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { Hero } from './Hero';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface StateMessageProps {
  icon: IconName;
  title: string;
  body?: string | null;
  action?: ReactNode;
}

/** Fills a page that has no content to show. */
export function StateMessage({ icon, title, body, action }: StateMessageProps) {
  return (
    <View style={styles.message}>
      <Hero
        image={<IconTile name={icon} size={100} radius={RADIUS.pill} />}
        title={title}
        body={body}
      />
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    paddingTop: SPACING.xxl,
    paddingBottom: 96,
  },
  action: { alignSelf: 'center', minWidth: 180, maxWidth: '100%' },
});
