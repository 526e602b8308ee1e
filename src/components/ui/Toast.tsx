import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TOAST_SHADOW, TONES } from '@/constants/colors';
import { MAX_SHEET_WIDTH, SPACING } from '@/constants/layout';
import { ENTRANCE_DURATION_MS, TOAST_VISIBLE_MS, TRANSITION_DURATION_MS } from '@/constants/motion';
import { useStores } from '@/hooks/useStores';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

const TOAST_ICONS = {
  positive: 'checkmark-circle',
  neutral: 'information-circle',
  negative: 'alert-circle',
} as const;

export function Toast() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useStores().toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(t(toast.messageKey));
    const timer = setTimeout(hideToast, TOAST_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast, t]);

  if (!toast) return null;
  return (
    <Portal>
      <Animated.View
        entering={FadeInUp.duration(ENTRANCE_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[styles.overlay, { top: insets.top + SPACING.sm }]}
      >
        <Card accessible role="alert" style={styles.toast}>
          <Row gap={SPACING.md}>
            <Icon name={TOAST_ICONS[toast.tone]} size={22} color={TONES[toast.tone].text} />
            <AppText variant="label" weight="medium">
              {t(toast.messageKey)}
            </AppText>
          </Row>
        </Card>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: MAX_SHEET_WIDTH, boxShadow: TOAST_SHADOW },
});
