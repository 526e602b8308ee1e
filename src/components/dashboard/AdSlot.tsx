import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import type { AdBanner } from '@/services/ads/AdBanner';

interface AdSlotProps {
  AdBanner: AdBanner;
}

/** Takes its own space under the page once an ad has loaded, and no space otherwise. */
export function AdSlot({ AdBanner }: AdSlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const handleError = useCallback(() => setIsLoaded(false), []);

  return (
    <View
      testID="ad-slot"
      aria-label={t('common.advertisement')}
      aria-hidden={!isLoaded}
      style={
        isLoaded
          ? [styles.slot, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]
          : styles.collapsed
      }
    >
      <AdBanner onLoad={handleLoad} onError={handleError} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  collapsed: { height: 0, overflow: 'hidden' },
}));
