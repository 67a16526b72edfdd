import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

// Extends one line of caption text to TOUCH_TARGET_SIZE. A link nested in a Text cannot have a hitSlop.
const LINK_HIT_SLOP = { top: spacing.lg, bottom: spacing.lg, left: spacing.md, right: spacing.md };

type LinkProps = { label: string; onPress(): void };

function LegalLink({ label, onPress }: LinkProps): ReactElement {
  return (
    <PressableArea role="link" hitSlop={LINK_HIT_SLOP} onPress={onPress}>
      <AppText size="caption" color="onHeader" style={styles.link}>
        {label}
      </AppText>
    </PressableArea>
  );
}

export function LegalNotice(): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.sentence}>
      <AppText size="caption" color="onHeaderSecondary" isCentered>
        By continuing you accept the
      </AppText>
      <LegalLink label="Terms" onPress={() => openLegalPage('/terms')} />
      <AppText size="caption" color="onHeaderSecondary">
        and
      </AppText>
      <LegalLink label="Privacy policy" onPress={() => openLegalPage('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hitSlop does not extend beyond the parent, so the padding makes room for it.
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  link: { textDecorationLine: 'underline' },
});
