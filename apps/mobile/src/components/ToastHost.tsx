import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { useOverlay, useOverlayContent } from '../state/OverlayContext';
import { defineStyles, radius, shadows, spacing } from '../theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;
// Below the header, where neither the keyboard nor a sheet covers it.
const TOP_OFFSET = 64;

export function ToastHost(): ReactElement | null {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { toast } = useOverlayContent();
  const { hideToast } = useOverlay();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View accessible role="alert" style={[styles.toast, { top: insets.top + TOP_OFFSET }]}>
      <AppText size="small" weight="medium" color="background" isCentered>
        {toast.message}
      </AppText>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
