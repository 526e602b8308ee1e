import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { Caption } from '@/components/ui/Caption';
import { BORDER_WIDTH, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import type { AdBanner, AdBannerProps } from '@/services/ads/AdBanner';
import type { Scenario } from '../scenario';

export function createFakeAdBanner(scenario: StoreApi<Scenario>): AdBanner {
  return function FakeAdBanner({ onLoad, onError }: AdBannerProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { ad, isOnline, latencyMs } = useStore(scenario);
    const reportOutcome = ad === 'placeholder' && isOnline ? onLoad : onError;

    useEffect(() => {
      const timer = setTimeout(reportOutcome, latencyMs);
      return () => clearTimeout(timer);
    }, [reportOutcome, latencyMs]);

    if (ad === 'throw') throw new Error('simulated render error in the ad banner');
    return (
      <View style={styles.banner}>
        <Caption align="center">{t('common.advertisement')}</Caption>
      </View>
    );
  };
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    width: 320,
    height: 50,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: RADIUS.tag,
  },
}));
