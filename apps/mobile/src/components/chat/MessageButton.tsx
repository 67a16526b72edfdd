import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStartDirectChat } from '../../hooks/useConversations';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ActionButton } from '../ActionButton';

type Props = { userId: string; style?: StyleProp<ViewStyle> };

/** An outlined "Message" button that opens the direct conversation with the user. */
export function MessageButton({ userId, style }: Props): ReactElement {
  const navigation = useStackNavigation();
  const startDirectChat = useStartDirectChat();

  function openChat(): void {
    startDirectChat.mutate(userId, { onSuccess: (conversationId) => navigation.navigate('Chat', { conversationId }) });
  }

  return (
    <ActionButton
      label="Message"
      variant="outlined"
      isBusy={startDirectChat.isPending}
      onPress={openChat}
      style={style}
    />
  );
}
