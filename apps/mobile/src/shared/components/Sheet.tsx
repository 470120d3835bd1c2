import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { useStyles } from '../hooks/useStyles';
import { SheetWindow } from './SheetWindow';
import { buildStyles } from './styles/Sheet.styles';

const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  /** The accessible name of the sheet. */
  label?: string;
  isVisible: boolean;
  /**
   * Called after a swipe down, a backdrop tap or Android's back button, and must clear `isVisible`.
   * Without it the sheet is blocking and ignores all three.
   */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A modal bottom sheet as high as its content. It covers toasts, so errors go in `children`. */
export function Sheet({ label = 'Options', isVisible, onDismiss, children }: SheetProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isMounted, setIsMounted] = useState(isVisible);
  const isDismissible = onDismiss !== undefined;
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      sheetRef.current?.expand();
    } else if (sheetRef.current) {
      sheetRef.current.close();
      // Before its first layout, BottomSheet ignores `close` and never calls `onClose`.
      const timeoutId = setTimeout(() => setIsMounted(false), SLIDE_TIMING.duration);
      return () => clearTimeout(timeoutId);
    }
  }, [isVisible]);

  const renderScrim = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityRole={isDismissible ? 'button' : null}
        accessibilityLabel={isDismissible ? 'Close' : null}
        accessibilityHint="Closes the sheet"
        style={[backdropProps.style, styles.scrim]}
      />
    ),
    [isDismissible, styles],
  );

  function dismissSheet() {
    if (isVisible) onDismiss?.();
  }

  if (!isMounted) return null;

  return (
    <SheetWindow label={label} onRequestClose={dismissSheet}>
      <BottomSheet
        ref={sheetRef}
        // The defaults present the whole sheet to a screen reader as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        animationConfigs={SLIDE_TIMING}
        enablePanDownToClose={isDismissible}
        handleComponent={null}
        backdropComponent={renderScrim}
        backgroundComponent={SheetBackground}
        backgroundStyle={styles.background}
        onClose={dismissSheet}
      >
        <BottomSheetScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <View
            onAccessibilityEscape={dismissSheet}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {isDismissible && <View style={styles.handle} />}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetWindow>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}
