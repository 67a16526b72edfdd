import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../hooks/useStackNavigation';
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

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={containerStyles.container}>
      {children}
    </View>
  );
}

/** Open for as long as it is mounted. `onClose` reports a swipe, a tap outside, Android's back button or a navigation. */
export function ModalSheet({ height, onClose, children }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const sheetRef = useRef<BottomSheetModal>(null);

  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return (): void => subscription.remove();
  }, []);

  // Sheets are drawn above the navigator, so this one would cover a screen that a push or a link opens.
  useEffect(() => navigation.addListener('state', () => closeSheet()), [navigation]);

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
      containerComponent={SheetContainer}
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

const containerStyles = StyleSheet.create({ container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });

const buildStyles = defineStyles(({ colors, scheme }) => ({
  background: { borderRadius: radius.xl, backgroundColor: scheme === 'dark' ? colors.header : colors.background },
  handle: { width: 40, backgroundColor: colors.secondaryText },
  fixedContent: { flex: 1 },
}));
