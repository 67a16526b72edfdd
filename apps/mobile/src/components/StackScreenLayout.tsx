import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

type Props = {
  /** A string is centred; an element fills the space between the back button and the actions. */
  title: string | ReactElement;
  actions?: ReactNode;
  /** Shown under the title row, on the header's colour. */
  headerContent?: ReactNode;
  hasBottomInset?: boolean;
  children: ReactNode;
};

export function StackScreenLayout({
  title,
  actions,
  headerContent,
  hasBottomInset = true,
  children,
}: Props): ReactElement {
  const navigation = useStackNavigation();
  const isTextTitle = typeof title === 'string';

  const header = (
    <>
      <View style={styles.titleRow}>
        <View style={isTextTitle && styles.side}>
          <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        </View>
        <View style={styles.title}>
          {isTextTitle ? (
            <AppText
              role="heading"
              size="heading"
              weight="semibold"
              color="onHeader"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        <View style={[styles.actions, isTextTitle && styles.side]}>{actions}</View>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  side: { minWidth: 64 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
