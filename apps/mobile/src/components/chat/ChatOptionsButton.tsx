import type { Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useMuteMenu } from '../../hooks/useMuteMenu';
import { useSafetyMenu } from '../../hooks/useSafetyMenu';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { findPeer } from '../../lib/chat/conversations';
import { useChatHead } from '../../state/ChatHeadContext';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { IconButton } from '../IconButton';

type Props = { conversation: Conversation };

export function ChatOptionsButton({ conversation }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { showMenu } = useOverlay();
  const chatHead = useChatHead();
  const { muteItem, muteStatus } = useMuteMenu(conversation);
  const buildSafetyItems = useSafetyMenu();
  const peer = findPeer(conversation, useSession().userId);
  const conversationId = conversation.id;

  function popOutChat(): void {
    chatHead.setConversationId(conversationId);
    navigation.goBack();
  }

  function buildDetailItems(): MenuItem[] {
    if (conversation.kind === 'group') {
      return [
        {
          label: 'Group info',
          icon: 'people-outline',
          onPress: () => navigation.navigate('GroupInfo', { conversationId }),
        },
      ];
    }
    if (!peer || conversation.isReadOnly) return [];
    const { userId } = peer;
    return [
      { label: 'View profile', icon: 'person-outline', onPress: () => navigation.navigate('Profile', { userId }) },
      ...buildSafetyItems({ targetKind: 'profile', targetId: userId, author: peer }),
    ];
  }

  function openMenu(): void {
    const popOutItem: MenuItem = {
      label: 'Pop out as chat head',
      icon: 'chatbubble-ellipses-outline',
      onPress: popOutChat,
    };
    showMenu({ title: muteStatus, items: [muteItem, popOutItem, ...buildDetailItems()] });
  }

  return <IconButton icon="ellipsis-vertical" label="Chat options" onPress={openMenu} />;
}
