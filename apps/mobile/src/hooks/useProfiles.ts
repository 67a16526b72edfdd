import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Profile, RestrictedProfile } from '@tiebeam/contracts';
import { fetchHandleOwnerId, fetchProfile } from '../lib/api/profiles';
import { contributorKeys } from '../lib/queryKeys/contributors';
import { peopleKeys, recommendationKeys } from '../lib/queryKeys/people';
import { useSession } from '../state/SessionContext';
import { useOwnProfile } from './useAccount';

/** The account already holds the user's own profile, so that one also opens offline. */
export function useProfile(userId: string): UseQueryResult<Profile | RestrictedProfile> {
  const { api } = useSession();
  const ownProfile = useOwnProfile();
  return useQuery({
    queryKey: peopleKeys.getProfileKey(userId),
    queryFn: () => fetchProfile(api, userId),
    initialData: userId === ownProfile.userId ? ownProfile : undefined,
    initialDataUpdatedAt: 0,
  });
}

export function useHandleOwnerId(handle: string): UseQueryResult<string> {
  const { api } = useSession();
  return useQuery({ queryKey: peopleKeys.getHandleKey(handle), queryFn: () => fetchHandleOwnerId(api, handle) });
}

/** Returns a function that refetches the sections under a profile's portfolio. */
export function useRefreshProfileSections(userId: string): () => Promise<unknown> {
  const { queryClient } = useSession();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: contributorKeys.getContributionsKey(userId) }),
      queryClient.invalidateQueries({ queryKey: recommendationKeys.getSubjectKey(userId) }),
    ]);
}
