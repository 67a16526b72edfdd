import type { QuotedMessage } from '@tiebeam/contracts';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { BUBBLE_CONTENT_WIDTH } from '../../lib/chat/bubbleLayout';
import { formatClockTime } from '../../lib/chat/chatFormatting';
import { defineStyles, radius, spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { MessageQuote } from './MessageQuote';
import { MessageText } from './MessageText';

const STATUS_ICONS = {
  Pending: 'time-outline',
  Failed: 'alert-circle',
  Sent: 'checkmark',
  Read: 'checkmark-done',
} as const;

type Props = {
  isOwn: boolean;
  senderName?: string;
  quote?: QuotedMessage | null;
  body?: string | null;
  time: string;
  status?: keyof typeof STATUS_ICONS;
  onLongPress?(): void;
  /** The attachment or the shared card. */
  children?: ReactNode;
};

export function ChatBubble({
  isOwn,
  senderName,
  quote,
  body,
  time,
  status,
  onLongPress,
  children,
}: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const clockTime = formatClockTime(time);
  const footerColor = isOwn ? 'onPrimary' : 'secondaryText';

  return (
    // An accessible bubble would hide its links and attachment from screen readers.
    <Pressable
      accessible={false}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.receivedBubble,
        Boolean(children) && styles.contentBubble,
      ]}
    >
      {senderName ? (
        <AppText size="small" weight="semibold" color="link" numberOfLines={1} style={styles.senderName}>
          {senderName}
        </AppText>
      ) : null}
      {quote && <MessageQuote quote={quote} style={styles.quote} />}
      {children ? <View style={styles.content}>{children}</View> : null}
      {body ? <MessageText body={body} isOwn={isOwn} onLongPress={onLongPress} style={styles.text} /> : null}
      <View accessible role="img" aria-label={`${status ?? 'Received'}, ${clockTime}`} style={styles.footer}>
        <AppText size="caption" color={footerColor}>
          {clockTime}
        </AppText>
        {status && <AppIcon name={STATUS_ICONS[status]} size={16} color={footerColor} />}
      </View>
    </Pressable>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  bubble: { maxWidth: '85%', padding: spacing.xs, borderRadius: radius.lg },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  receivedBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs, backgroundColor: colors.mutedSurface },
  contentBubble: { width: BUBBLE_CONTENT_WIDTH + 2 * spacing.xs },
  content: { gap: spacing.xs },
  senderName: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  quote: { minWidth: 140, marginBottom: spacing.xs },
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: 2,
  },
}));
