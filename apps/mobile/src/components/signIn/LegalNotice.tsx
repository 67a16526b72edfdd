import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

const LINKS = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy policy', path: '/privacy' },
] as const;

/** The links are under the sentence, because a link inside a line of text is too small a touch target. */
export function LegalNotice(): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <View>
      <AppText size="caption" color="onHeaderSecondary" isCentered>
        By continuing you accept the
      </AppText>
      <View style={styles.links}>
        {LINKS.map(({ label, path }) => (
          <PressableArea key={path} role="link" onPress={() => openLegalPage(path)} style={styles.link}>
            <AppText size="small" weight="medium" color="onHeader" style={styles.linkText}>
              {label}
            </AppText>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  linkText: { textDecorationLine: 'underline' },
});
