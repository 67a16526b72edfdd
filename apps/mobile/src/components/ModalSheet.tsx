import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing } from '../theme';

type Props = {
  /** A fixed height, such as "75%", for a sheet that holds its own list. Otherwise the sheet fits its content. */
  height?: `${number}%`;
  onClose(): void;
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close" />;
}

/** Open for as long as it is mounted. `onClose` reports a swipe, a tap outside or Android's back button. */
export function ModalSheet({ height, onClose, children }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return (): void => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The default merges the sheet's content into one accessibility element.
      accessible={false}
      enableDynamicSizing={!height}
      // Content panning would compete with the scrolling of the sheet's own list.
      enableContentPanningGesture={!height}
      snapPoints={height && [height]}
      topInset={insets.top}
      stackBehavior="push"
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      {height ? (
        <View onAccessibilityEscape={onClose} style={[styles.fixedContent, { paddingBottom: insets.bottom }]}>
          {children}
        </View>
      ) : (
        <BottomSheetScrollView
          onAccessibilityEscape={onClose}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        >
          {children}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const buildStyles = defineStyles(({ colors, scheme }) => ({
  background: { borderRadius: radius.xl, backgroundColor: scheme === 'dark' ? colors.header : colors.background },
  handle: { width: 40, backgroundColor: colors.secondaryText },
  fixedContent: { flex: 1 },
}));
