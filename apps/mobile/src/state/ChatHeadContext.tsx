import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

type ChatHeadState = {
  /** The conversation that is popped out, if any. */
  conversationId: string | null;
  setConversationId(conversationId: string | null): void;
  isSheetOpen: boolean;
  setIsSheetOpen(isOpen: boolean): void;
};

const ChatHeadContext = createContext<ChatHeadState | null>(null);

type Props = { children: ReactNode };

export function ChatHeadProvider({ children }: Props): ReactElement {
  const [conversationId, setConversationId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ChatHeadContext value={{ conversationId, setConversationId, isSheetOpen, setIsSheetOpen }}>
      {children}
    </ChatHeadContext>
  );
}

export function useChatHead(): ChatHeadState {
  return useRequiredContext(ChatHeadContext, 'ChatHeadContext');
}
