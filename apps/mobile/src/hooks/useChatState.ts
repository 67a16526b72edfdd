import type { Conversation } from '@tiebeam/contracts';
import { useSyncExternalStore } from 'react';
import { formatTypingStatus } from '../lib/chat/chatFormatting';
import { findParticipant, findPeer, getPresenceEndTime } from '../lib/chat/conversations';
import type { MessageDraft } from '../lib/chat/messageDrafts';
import type { ReadableStore } from '../lib/chat/store';
import { useChatClient } from '../state/ChatContext';
import { useSession } from '../state/SessionContext';
import type { OutboxEntry } from '../types/outbox';
import { useIsBeforeTime } from './useIsBeforeTime';
import { useIsOnline } from './useIsOnline';

function useStoreState<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

export function useOutboxEntries(): OutboxEntry[] {
  return useStoreState(useChatClient().outbox.entries);
}

/** Returns the uploaded fraction, or null unless this message's attachment is uploading. */
export function useAttachmentProgress(clientId: string): number | null {
  const { uploadProgress } = useChatClient().outbox;
  return useSyncExternalStore(uploadProgress.subscribe, () => {
    const progress = uploadProgress.getState();
    return progress?.clientId === clientId ? progress.fraction : null;
  });
}

export function useMessageDraft(conversationId: string): MessageDraft {
  return useStoreState(useChatClient().messageDrafts.getStore(conversationId));
}

export function useTypingStatus(conversation: Conversation): string | null {
  const displayNames = useStoreState(useChatClient().typingTracker.typingUsers)
    .filter(({ conversationId }) => conversationId === conversation.id)
    .flatMap(({ userId }) => findParticipant(conversation, userId)?.displayName ?? []);
  return formatTypingStatus(conversation.kind, displayNames);
}

/** "connecting" includes a network that has no route to the server. */
export function useConnectionStatus(): 'connected' | 'connecting' | 'offline' {
  const { connection } = useChatClient();
  const isReady = useSyncExternalStore(connection.subscribe, connection.isReady);
  const isOnline = useIsOnline();

  if (isReady) return 'connected';
  return isOnline ? 'connecting' : 'offline';
}

/** False while the socket is down, because the cached presence is then out of date. */
export function useIsPeerActive(conversation: Conversation): boolean {
  const peer = findPeer(conversation, useSession().userId);
  const isConnected = useConnectionStatus() === 'connected';
  return useIsBeforeTime(peer ? getPresenceEndTime(peer) : 0) && isConnected;
}

/** Returns `mutedUntil` until that time passes, then null. */
export function useMutedUntil({ mutedUntil }: Conversation): string | null {
  return useIsBeforeTime(mutedUntil ? Date.parse(mutedUntil) : 0) ? mutedUntil : null;
}
