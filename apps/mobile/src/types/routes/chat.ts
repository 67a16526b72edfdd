import type { SharedKind } from '@tiebeam/contracts';

export type ChatRoutes = {
  Chat: { conversationId: string };
  NewChat: undefined;
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  EditGroup: { conversationId: string; name: string | null; photoKey: string | null };
  AddGroupMembers: { conversationId: string };
  ShareToChat: { kind: SharedKind; refId: string };
  VideoPlayer: { mediaKey: string };
};
