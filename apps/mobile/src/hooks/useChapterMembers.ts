import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ChapterMember } from '@tiebeam/contracts';
import { useState } from 'react';
import { changeMemberRole, deleteMembership, fetchMemberPage, inviteMember } from '../lib/api/chapters';
import { inviteHandles, type InvitationFailure } from '../lib/chapterInvitations';
import { chapterKeys } from '../lib/queryKeys/chapters';
import { useSession } from '../state/SessionContext';
import { useChapterMutation } from './useChapterMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type InvitationStatus = ChapterMember['state'] | 'sending' | undefined;

type Invitations = { getInvitationStatus(handle: string): InvitationStatus; sendInvitation(handle: string): void };

export function useChapterMembers(chapterId: string): PagedQuery<ChapterMember> {
  const { api } = useSession();
  return usePagedQuery(chapterKeys.getMembersKey(chapterId), (cursor) => fetchMemberPage(api, chapterId, cursor));
}

/** Saves the `role` of the given member. */
export function useChangeMemberRole(): UseMutationResult<void, Error, ChapterMember> {
  const { api } = useSession();
  return useChapterMutation(chapterKeys.all, ({ chapterId, userId, role }) =>
    changeMemberRole(api, chapterId, userId, role),
  );
}

/** Also revokes an invitation. */
export function useRemoveMember(): UseMutationResult<void, Error, ChapterMember> {
  const { api } = useSession();
  return useChapterMutation(chapterKeys.all, ({ chapterId, userId }) => deleteMembership(api, chapterId, userId));
}

/** Tracks each person separately, so that the next invitation need not wait for the previous one. */
export function useInvitations(chapterId: string): Invitations {
  const { api } = useSession();
  const members = useChapterMembers(chapterId).data?.pages.flatMap((page) => page.items);
  const [statusByHandle, setStatusByHandle] = useState(new Map<string, InvitationStatus>());
  const invitation = useChapterMutation(chapterKeys.getMembersKey(chapterId), (handle: string) =>
    inviteMember(api, chapterId, handle),
  );

  function setStatus(handle: string, status: InvitationStatus): void {
    setStatusByHandle((statuses) => new Map(statuses).set(handle, status));
  }

  return {
    getInvitationStatus: (handle) =>
      statusByHandle.get(handle) ?? members?.find((member) => member.handle === handle)?.state,
    sendInvitation(handle) {
      setStatus(handle, 'sending');
      invitation.mutateAsync(handle).then(
        (state) => setStatus(handle, state),
        () => setStatus(handle, undefined),
      );
    },
  };
}

export function useInviteHandles(chapterId: string): UseMutationResult<InvitationFailure[], Error, string[]> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (typedHandles) => inviteHandles(api, chapterId, typedHandles),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: chapterKeys.getMembersKey(chapterId) }),
  });
}
