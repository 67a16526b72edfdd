import type { SharedKind } from '@tiebeam/contracts';

export type ChatRoutes = { Chat: { conversationId: string }; ShareToChat: { kind: SharedKind; refId: string } };
