import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessageMenu } from '../../hooks/useMessageMenu';
import { hasFailed, needsUpload } from '../../lib/chat/outboxStatus';
import { useChatClient } from '../../state/ChatContext';
import type { OutboxEntry } from '../../types/outbox';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { AttachmentPreview } from './AttachmentPreview';
import { AttachmentUploadStatus } from './AttachmentUploadStatus';
import { ChatBubble } from './ChatBubble';
import { SharedItemCard } from './SharedItemCard';

type Props = { entry: OutboxEntry };

/** A pending or failed message from the outbox. */
export function UnsentMessage({ entry }: Props): ReactElement {
  const { outbox } = useChatClient();
  const { openUnsentMessageMenu } = useMessageMenu();
  const { clientId, kind, attachment, refId } = entry;
  const isFailed = hasFailed(entry);

  function openMenu(): void {
    openUnsentMessageMenu(entry);
  }

  return (
    <>
      <ChatBubble
        isOwn
        quote={entry.replyTo}
        body={entry.body}
        time={entry.queuedAt}
        status={isFailed ? 'Failed' : 'Pending'}
        onLongPress={openMenu}
      >
        {kind !== 'text' && (
          <>
            {refId ? <SharedItemCard kind={kind} refId={refId} isOwn onLongPress={openMenu} /> : null}
            {attachment && <AttachmentPreview attachment={attachment} />}
            {needsUpload(entry) && !isFailed && <AttachmentUploadStatus clientId={clientId} />}
          </>
        )}
      </ChatBubble>
      {isFailed && (
        <View style={styles.failure}>
          <AppText role="alert" size="small" color="error" style={styles.failureReason}>
            {entry.rejectionMessage ?? 'Not sent'}
          </AppText>
          <ActionButton label="Retry" variant="text" icon="refresh" onPress={() => outbox.retryMessage(clientId)} />
          <IconButton icon="ellipsis-horizontal" label="Message options" color="secondaryText" onPress={openMenu} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  failureReason: { flex: 1, textAlign: 'right' },
});
