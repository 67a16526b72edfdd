import type { QuotedMessage } from '@tiebeam/contracts';
import type { OutboxAttachment } from '../../types/outbox';
import type { DraftStore } from '../drafts';
import type { Outbox } from './outbox';
import { createStore, type ReadableStore, type Store } from './store';

export type MessageDraft = { text: string; replyTo?: QuotedMessage };

const EMPTY_DRAFT: MessageDraft = { text: '' };

/** One draft per conversation, shared by the Chat screen, the chat sheet and the conversation list. */
export type MessageDrafts = {
  getStore(conversationId: string): ReadableStore<MessageDraft>;
  updateDraft(conversationId: string, changes: Partial<MessageDraft>): Promise<void>;
  /** Moves the draft to the outbox. If that cannot store it, the draft is restored and the promise rejects. */
  sendDraft(conversationId: string): Promise<void>;
  /** The attachment takes the draft's quote, and leaves its text. */
  sendAttachment(conversationId: string, attachment: OutboxAttachment): Promise<void>;
};

function buildDraftName(conversationId: string): string {
  return `message:${conversationId}`;
}

export function createMessageDrafts(drafts: DraftStore, outbox: Outbox): MessageDrafts {
  const storesByConversationId = new Map<string, Store<MessageDraft>>();

  function getStore(conversationId: string): Store<MessageDraft> {
    const store =
      storesByConversationId.get(conversationId) ??
      createStore(drafts.readDraft<MessageDraft>(buildDraftName(conversationId)) ?? EMPTY_DRAFT);
    storesByConversationId.set(conversationId, store);
    return store;
  }

  function persistDraft(conversationId: string): Promise<void> {
    const draft = getStore(conversationId).getState();
    const draftName = buildDraftName(conversationId);
    return draft.text || draft.replyTo ? drafts.writeDraft(draftName, draft) : drafts.deleteDraft(draftName);
  }

  function updateDraft(conversationId: string, changes: Partial<MessageDraft>): Promise<void> {
    const store = getStore(conversationId);
    store.setState({ ...store.getState(), ...changes });
    return persistDraft(conversationId);
  }

  return {
    getStore,
    updateDraft,

    async sendDraft(conversationId) {
      const store = getStore(conversationId);
      const { text, replyTo } = store.getState();
      const body = text.trim();
      if (!body) return;
      // The input clears at once, so a double tap sends once. The stored draft stays until the outbox has the message.
      store.setState(EMPTY_DRAFT);
      try {
        await outbox.enqueueMessage({ conversationId, kind: 'text', body, replyTo });
      } catch (error) {
        store.setState({ text: text + store.getState().text, replyTo });
        throw error;
      }
      await persistDraft(conversationId);
    },

    async sendAttachment(conversationId, attachment) {
      const { replyTo } = getStore(conversationId).getState();
      await outbox.enqueueMessage({ conversationId, kind: attachment.kind, attachment, replyTo });
      if (replyTo) await updateDraft(conversationId, { replyTo: undefined });
    },
  };
}
