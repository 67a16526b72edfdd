import { formatCount, type Chapter } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { LinkedText } from '../LinkedText';
import { ModalSheet } from '../ModalSheet';
import { PressableArea } from '../PressableArea';

// The header does not scroll, so it must leave room for the tabs. The sheet's text scales fully.
const MAX_FONT_SCALE = 1.3;

type Props = { chapter: Chapter };

/** The name and description in the header. A tap shows them in full. */
export function ChapterHeading({ chapter }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const memberCountText = formatCount(chapter.memberCount, 'member');

  return (
    <>
      <PressableArea
        accessibilityHint="Shows the full description"
        onPress={() => setIsSheetOpen(true)}
        style={styles.container}
      >
        <AppText size="title" weight="bold" color="onHeader" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {chapter.name}
        </AppText>
        <View style={styles.details}>
          {chapter.description ? (
            <AppText
              size="small"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.description}
            >
              {chapter.description}
            </AppText>
          ) : null}
          <AppText
            size="small"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.memberCount}
          >
            {chapter.description ? `· ${memberCountText}` : memberCountText}
          </AppText>
        </View>
      </PressableArea>
      {isSheetOpen && (
        <ModalSheet onClose={() => setIsSheetOpen(false)}>
          <View style={styles.container}>
            <AppText role="heading" size="heading" weight="semibold">
              {chapter.name}
            </AppText>
            <AppText size="small" color="secondaryText">
              {memberCountText}
            </AppText>
            <LinkedText text={chapter.description} selectable />
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  details: { flexDirection: 'row', gap: spacing.xs },
  description: { flexShrink: 1 },
  memberCount: { flexShrink: 0 },
});
