import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useConversation } from '../../hooks/useConversations';
import { isAccessError } from '../../lib/errors';
import { useChatHead } from '../../state/ChatHeadContext';
import { ChatHeadBubble } from './ChatHeadBubble';
import { ChatSheet } from './ChatSheet';

type Props = { conversationId: string };

function PoppedOutChat({ conversationId }: Props): ReactElement | null {
  const { setConversationId, isSheetOpen, setIsSheetOpen } = useChatHead();
  const { data: conversation, error } = useConversation(conversationId);
  const isRemoved = isAccessError(error);

  function closeChatHead(): void {
    setIsSheetOpen(false);
    setConversationId(null);
  }

  const handleRemoval = useEffectEvent(closeChatHead);
  useEffect(() => {
    if (isRemoved) handleRemoval();
  }, [isRemoved]);

  if (!conversation) return null;
  return (
    <>
      <ChatHeadBubble conversation={conversation} onPress={() => setIsSheetOpen(true)} onClose={closeChatHead} />
      {isSheetOpen && <ChatSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Rendered after the navigator, so it floats over every screen. */
export function ChatHead(): ReactElement | null {
  const { conversationId } = useChatHead();
  return conversationId ? <PoppedOutChat key={conversationId} conversationId={conversationId} /> : null;
}
