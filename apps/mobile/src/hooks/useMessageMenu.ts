import type { Message } from '@tiebeam/contracts';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { confirmDestructiveAction } from '../lib/dialogs';
import { useChatClient } from '../state/ChatContext';
import { useOverlay, type MenuItem } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { OutboxEntry } from '../types/outbox';
import { useDeleteMessage } from './useMessages';
import { useSafetyMenu } from './useSafetyMenu';

type MessageMenu = {
  openMessageMenu(message: Message, canReply: boolean): void;
  openUnsentMessageMenu(entry: OutboxEntry): void;
};

function buildDeleteItem(explanation: string, onConfirm: () => void): MenuItem {
  return {
    label: 'Delete message',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      confirmDestructiveAction({
        title: 'Delete this message?',
        message: explanation,
        confirmLabel: 'Delete',
        onConfirm,
      }),
  };
}

/** The menus that a long press on a message opens. */
export function useMessageMenu(): MessageMenu {
  const { userId } = useSession();
  const { outbox, messageDrafts } = useChatClient();
  const { showMenu, showToast, showError } = useOverlay();
  const buildSafetyItems = useSafetyMenu();
  const deleteMessage = useDeleteMessage();

  function buildCopyItems(body: string | null | undefined): MenuItem[] {
    if (!body) return [];
    return [
      {
        label: 'Copy',
        icon: 'copy-outline',
        onPress: () => void Clipboard.setStringAsync(body).then(() => showToast('Copied'), showError),
      },
    ];
  }

  function buildReplyItem({ conversationId, id, senderId, senderName, kind, body, deletedAt }: Message): MenuItem {
    const replyTo = { id, senderId, senderName, kind, body, deletedAt };
    return {
      label: 'Reply',
      icon: 'arrow-undo-outline',
      onPress: () => void messageDrafts.updateDraft(conversationId, { replyTo }).catch(showError),
    };
  }

  function buildSenderItems(message: Message): MenuItem[] {
    if (message.senderId === null) return [];
    if (message.senderId === userId) {
      return [buildDeleteItem('It will be deleted for everyone in this chat.', () => deleteMessage.mutate(message))];
    }
    const author = { userId: message.senderId, displayName: message.senderName };
    return buildSafetyItems({ targetKind: 'message', targetId: message.id, author });
  }

  function openMenu(items: MenuItem[]): void {
    // A deleted user's attachment in a read-only chat has no action.
    if (items.length === 0) return;
    void Haptics.selectionAsync();
    showMenu({ items });
  }

  return {
    openMessageMenu(message, canReply) {
      const replyItems = canReply ? [buildReplyItem(message)] : [];
      openMenu([...replyItems, ...buildCopyItems(message.body), ...buildSenderItems(message)]);
    },

    openUnsentMessageMenu({ body, clientId }) {
      const deleteItem = buildDeleteItem('Tiebeam will stop trying to send it.', () => outbox.discardMessage(clientId));
      openMenu([...buildCopyItems(body), deleteItem]);
    },
  };
}
