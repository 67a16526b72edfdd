import { useMutation, useMutationState, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  isFullProfile,
  type FollowStatus,
  type Person,
  type Profile,
  type RestrictedProfile,
} from '@tiebeam/contracts';
import { fetchFollowStatus, saveFollowStatus } from '../lib/api/people';
import { mapPagedItems, type PagedData } from '../lib/queryData';
import { peopleKeys } from '../lib/queryKeys/people';
import { portfolioKeys } from '../lib/queryKeys/portfolio';
import { postKeys } from '../lib/queryKeys/posts';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

const FOLLOW_MUTATION_KEY = ['follow'];

function applyFollowStatus(profile: Profile, isFollowing: boolean): Profile {
  if (profile.isFollowing === isFollowing) return profile;
  return { ...profile, isFollowing, followerCount: profile.followerCount + (isFollowing ? 1 : -1) };
}

async function cacheFollowStatus(queryClient: QueryClient, status: FollowStatus): Promise<void> {
  const { userId, isFollowing } = status;
  // A fetch that started before the change would restore the previous status.
  await queryClient.cancelQueries({ queryKey: peopleKeys.lists, predicate: ({ state }) => state.data !== undefined });

  queryClient.setQueriesData<PagedData<Person>>({ queryKey: peopleKeys.lists }, (data) =>
    mapPagedItems(data, (person) => (person.userId === userId ? { ...person, isFollowing } : person)),
  );
  queryClient.setQueryData<Profile | RestrictedProfile>(peopleKeys.getProfileKey(userId), (profile) =>
    profile && isFullProfile(profile) ? applyFollowStatus(profile, isFollowing) : profile,
  );
  queryClient.setQueryData(peopleKeys.getFollowStatusKey(userId), status);
}

function invalidateFollowQueries(queryClient: QueryClient, userId: string): void {
  // An open list keeps its rows until the next refresh, so that a mistaken tap can be undone.
  void queryClient.invalidateQueries({ queryKey: peopleKeys.lists, refetchType: 'none' });
  for (const queryKey of [peopleKeys.getProfileKey(userId), postKeys.all, portfolioKeys.account]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** The cache holds only confirmed statuses. `useIsFollowing` shows a pending one, so a failure rolls back by itself. */
export function useSaveFollowStatus(): (status: FollowStatus) => void {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: 'follow' },
    mutationFn: (status: FollowStatus) => saveFollowStatus(api, status),
    async onSuccess(_result, status) {
      await cacheFollowStatus(queryClient, status);
      invalidateFollowQueries(queryClient, status.userId);
    },
    onError: showError,
  }).mutate;
}

/** Returns the status of the latest pending follow or unfollow of `person`, or else the confirmed one. */
export function useIsFollowing(person: Person): boolean {
  const pendingStatuses = useMutationState({
    filters: { mutationKey: FOLLOW_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as FollowStatus,
  });
  const latestStatus = pendingStatuses.findLast((status) => status.userId === person.userId) ?? person;
  return latestStatus.isFollowing ?? false;
}

/** Includes the user's pending follow or unfollow. */
export function useFollowerCount(profile: Profile): number {
  return applyFollowStatus(profile, useIsFollowing(profile)).followerCount;
}

/** For a restricted profile, which has no `isFollowing` field. */
export function useFollowStatus(userId: string): UseQueryResult<FollowStatus> {
  const { api } = useSession();
  return useQuery({ queryKey: peopleKeys.getFollowStatusKey(userId), queryFn: () => fetchFollowStatus(api, userId) });
}
