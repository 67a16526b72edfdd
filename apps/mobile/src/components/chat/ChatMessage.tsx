import type { Message } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useMessageMenu } from '../../hooks/useMessageMenu';
import { useStyles } from '../../hooks/useStyles';
import { isolateName } from '../../lib/bidi';
import { useSession } from '../../state/SessionContext';
import { defineStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ChatBubble } from './ChatBubble';
import { MessageContent } from './MessageContent';

type Props = { message: Message; isRead: boolean; showsSenderName: boolean; canReply: boolean };

/** A message that the server has stored. */
export function ChatMessage({ message, isRead, showsSenderName, canReply }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { openMessageMenu } = useMessageMenu();
  const isOwn = message.senderId === useSession().userId;
  const ownStatus = isRead ? 'Read' : 'Sent';

  function openMenu(): void {
    openMessageMenu(message, canReply);
  }

  if (message.deletedAt) {
    return (
      <AppText size="small" color="secondaryText" style={[styles.deletedNotice, isOwn && styles.ownDeletedNotice]}>
        {showsSenderName ? `${isolateName(message.senderName)} deleted a message` : 'Message deleted'}
      </AppText>
    );
  }
  return (
    <ChatBubble
      isOwn={isOwn}
      senderName={showsSenderName ? message.senderName : undefined}
      quote={message.replyTo}
      body={message.body}
      time={message.createdAt}
      status={isOwn ? ownStatus : undefined}
      onLongPress={openMenu}
    >
      {message.kind !== 'text' && <MessageContent message={message} isOwn={isOwn} onLongPress={openMenu} />}
    </ChatBubble>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  deletedNotice: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
  ownDeletedNotice: { alignSelf: 'flex-end' },
}));
