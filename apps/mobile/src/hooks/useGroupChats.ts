import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ConversationDetail, ConversationInput, GroupUpdate } from '@tiebeam/contracts';
import {
  addParticipants,
  createConversation,
  fetchConversation,
  promoteParticipant,
  removeParticipant,
  updateGroup,
} from '../lib/api/chat';
import { refreshInbox, storeConversation } from '../lib/chat/conversationCache';
import { refreshQueries } from '../lib/chat/queryUpdates';
import { chatKeys } from '../lib/queryKeys/chat';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';

type GroupMutation<Variables> = UseMutationResult<ConversationDetail, Error, Variables>;

/** The caller shows a failure. */
function useGroupMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<ConversationDetail>,
): GroupMutation<Variables> {
  const { queryClient } = useSession();
  return useMutation({ mutationFn, onSuccess: (conversation) => storeConversation(queryClient, conversation) });
}

export function useCreateGroup(): GroupMutation<ConversationInput> {
  const { api } = useSession();
  return useGroupMutation((input) => createConversation(api, input));
}

/** Returns a function that reads the group from the server, bypassing the cache. */
export function useFetchGroup(conversationId: string): () => Promise<ConversationDetail> {
  const { api } = useSession();
  return () => fetchConversation(api, conversationId);
}

/** `photos` holds the group's photo, or is empty. */
export function useSaveGroupDetails(
  conversationId: string,
): GroupMutation<{ update: GroupUpdate; photos: DraftPhoto[] }> {
  const { api, photoUploader } = useSession();
  return useGroupMutation(({ update, photos }) =>
    photoUploader.submitWithPhotos(photos, ([photoKey = null]) =>
      updateGroup(api, conversationId, { ...update, photoKey }),
    ),
  );
}

export function useSaveGroupPolicy(
  conversationId: string,
): GroupMutation<Pick<GroupUpdate, 'addPolicy' | 'editPolicy'>> {
  const { api } = useSession();
  return useGroupMutation((update) => updateGroup(api, conversationId, update));
}

export function useAddParticipants(conversationId: string): GroupMutation<string[]> {
  const { api } = useSession();
  return useGroupMutation((userIds) => addParticipants(api, conversationId, userIds));
}

export function usePromoteParticipant(conversationId: string): GroupMutation<string> {
  const { api } = useSession();
  return useGroupMutation((userId) => promoteParticipant(api, conversationId, userId));
}

/** With the user's own id, leaves the group. */
export function useRemoveParticipant(conversationId: string): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (userId) => removeParticipant(api, conversationId, userId),
    onSuccess() {
      void refreshQueries(queryClient, chatKeys.getDetailKey(conversationId));
      void refreshInbox(queryClient);
    },
    onError: showError,
  });
}
