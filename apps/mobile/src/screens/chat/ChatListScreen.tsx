import type { ReactElement } from 'react';
import { TabScreenLayout } from '../../components/TabScreenLayout';

export function ChatListScreen(): ReactElement {
  return <TabScreenLayout title="Chats">{null}</TabScreenLayout>; // STUB(chat-app)
}
