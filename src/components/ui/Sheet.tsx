import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_SHEET_WIDTH, SHEET_PADDING, SPACING } from '@/constants/layout';
import { SheetBackHandler } from './SheetBackHandler';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

interface SheetProps {
  /** Identifies the content. The scroll offset resets when it changes. */
  contentKey: string;
  isDismissible: boolean;
  /** Called after the closing animation. The parent then unmounts the Sheet. */
  onDismiss: () => void;
  /** Content closes the sheet with `useCloseSheet`. */
  children: ReactNode;
}

/** A modal sheet that is presented when it mounts and is as tall as its content. */
export function Sheet({ contentKey, isDismissible, onDismiss, children }: SheetProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  // A sheet that is presented before the first layout can stay invisible.
  const [screenHeight, setScreenHeight] = useState(0);
  const hasLayout = screenHeight > 0;
  useEffect(() => {
    if (hasLayout) modalRef.current?.present();
  }, [hasLayout]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        // TalkBack cannot activate the backdrop, which has a tap gesture and no click action.
        accessible={isDismissible && Platform.OS === 'ios'}
        accessibilityLabel={t('common.dismiss')}
        accessibilityHint={t('common.dismissHint')}
      />
    ),
    [isDismissible, t],
  );

  return (
    <View
      testID="sheet-anchor"
      style={styles.anchor}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        overrideReduceMotion={ReduceMotion.Never}
        enablePanDownToClose={isDismissible}
        enableHandlePanningGesture={isDismissible}
        // The content's pan gesture would take drags from the iOS language wheel.
        enableContentPanningGesture={false}
        enableOverDrag={false}
        topInset={insets.top}
        // After a rotation the library ignores a target position of 0, so the sheet stops short of it.
        maxDynamicContentSize={screenHeight - insets.top - SPACING.md}
        style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onDismiss={onDismiss}
      >
        <BottomSheetScrollView key={contentKey} testID="sheet-content">
          <View style={[styles.content, { paddingBottom: insets.bottom + SHEET_PADDING }]}>
            {children}
          </View>
          {isDismissible && <SheetBackHandler />}
        </BottomSheetScrollView>
      </BottomSheetModal>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: { gap: SPACING.md, paddingHorizontal: SHEET_PADDING },
});
