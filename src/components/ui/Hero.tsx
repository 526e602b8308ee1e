import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';

interface HeroProps {
  image: ReactNode;
  title: string;
  body?: string | null;
}

/** A centered image, title and body. */
export function Hero({ image, title, body }: HeroProps) {
  return (
    <View style={styles.hero}>
      <View style={styles.image}>{image}</View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {body ? (
        <AppText color="textSecondary" align="center">
          {body}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6, padding: SPACING.sm },
  image: { alignSelf: 'center', marginBottom: SPACING.sm },
});
