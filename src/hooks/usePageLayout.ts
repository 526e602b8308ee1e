import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BORDER_WIDTH,
  CARD_PADDING,
  MAX_CONTENT_WIDTH,
  SPACING,
  TABLET_MIN_WIDTH,
} from '@/constants/layout';

const CARD_INSET = 2 * (CARD_PADDING + BORDER_WIDTH);

/** Derives widths from the window rather than from `onLayout`, so charts draw in the first frame. */
export function usePageLayout() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const isTablet = width >= TABLET_MIN_WIDTH;
  const pagePadding = Math.max(insets.left, insets.right, isTablet ? SPACING.xxl : SPACING.lg);
  const contentWidth = Math.min(width - 2 * pagePadding, MAX_CONTENT_WIDTH);
  const columnWidth = isTablet ? (contentWidth - SPACING.md) / 2 : contentWidth;
  return {
    isTablet,
    fontScale,
    contentWidth,
    /** The width inside a card that spans the page. */
    wideCardInnerWidth: contentWidth - CARD_INSET,
    /** The width inside a card in one Dashboard column. */
    columnCardInnerWidth: columnWidth - CARD_INSET,
  };
}
