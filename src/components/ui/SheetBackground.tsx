import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

/** Replaces the library's background, which is a screen reader element with an English label. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
}));
