import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowContent } from '../../lib/chat/messageListRows';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ChatMessage } from './ChatMessage';
import { UnreadDivider } from './UnreadDivider';
import { UnsentMessage } from './UnsentMessage';

type Props = RowContent & { canReply: boolean };

/** Every prop is a primitive or keeps its identity, so a new message renders no other row. */
export const MessageRow = memo(function MessageRow({
  dayLabel,
  isFirstUnread,
  canReply,
  ...content
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      {dayLabel !== null && (
        <AppText role="heading" size="caption" weight="medium" color="secondaryText" isCentered style={styles.day}>
          {dayLabel}
        </AppText>
      )}
      {isFirstUnread && <UnreadDivider />}
      {'entry' in content ? <UnsentMessage entry={content.entry} /> : <ChatMessage {...content} canReply={canReply} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  day: { paddingVertical: spacing.sm },
});
