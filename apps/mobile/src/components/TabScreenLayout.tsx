import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { ScreenFrame } from './ScreenFrame';

type Props = {
  title: string;
  actions?: ReactNode;
  /** Shown under the title row, on the header's colour. */
  headerContent?: ReactNode;
  /** True for a top-level screen that has no tab bar below it. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

export function TabScreenLayout({
  title,
  actions,
  headerContent,
  hasBottomInset = false,
  children,
}: Props): ReactElement {
  const header = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          size="display"
          weight="bold"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {headerContent}
    </>
  );
  return (
    <ScreenFrame header={header} hasBottomInset={hasBottomInset}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
