import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../theme';
import { OfflineBanner } from './OfflineBanner';

type Props = { header: ReactNode; hasBottomInset: boolean; children: ReactNode };

/** The coloured header, the offline banner and the safe areas that StackScreenLayout and TabScreenLayout share. */
export function ScreenFrame({ header, hasBottomInset, children }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, hasBottomInset && { paddingBottom: insets.bottom }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>{header}</View>
      <OfflineBanner />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
  content: { flex: 1 },
}));
