import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createChatClient, type ChatClient } from '../lib/chat/chatClient';
import { connectWhileInForeground } from '../lib/chat/connectionLifecycle';
import { startUnreadPrefetch } from '../lib/chat/unreadPrefetch';
import { useAdapters } from './AdaptersContext';
import { ChatHeadProvider } from './ChatHeadContext';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const ChatContext = createContext<ChatClient | null>(null);

type Props = { children: ReactNode };

export function ChatProvider({ children }: Props): ReactElement {
  const adapters = useAdapters();
  const session = useSession();
  const [chatClient] = useState(() => createChatClient(adapters, session));

  useEffect(() => connectWhileInForeground(chatClient.connection), [chatClient]);
  useEffect(() => startUnreadPrefetch(session), [session]);

  return (
    <ChatContext value={chatClient}>
      <ChatHeadProvider>{children}</ChatHeadProvider>
    </ChatContext>
  );
}

export function useChatClient(): ChatClient {
  return useRequiredContext(ChatContext, 'ChatContext');
}
