import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Account, OwnProfile, ProfileInput } from '@tiebeam/contracts';
import { fetchAccount, saveProfile } from '../lib/api/profiles';
import { portfolioKeys } from '../lib/queryKeys/portfolio';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';

export function useAccount(): UseQueryResult<Account> {
  const { api } = useSession();
  return useQuery({ queryKey: portfolioKeys.account, queryFn: () => fetchAccount(api) });
}

/** For screens behind Onboarding, where the profile is loaded. */
export function useOwnProfile(): OwnProfile {
  const profile = useAccount().data?.profile;
  if (!profile) throw new Error('useOwnProfile requires a loaded account with a profile');
  return profile;
}

/** `photos` holds the avatar, or is empty. */
export function useSaveProfile(): UseMutationResult<OwnProfile, Error, { input: ProfileInput; photos: DraftPhoto[] }> {
  const { api, photoUploader, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ input, photos }) =>
      photoUploader.submitWithPhotos(photos, ([avatarKey = null]) => saveProfile(api, { ...input, avatarKey })),
    onSuccess(profile) {
      queryClient.setQueryData<Account>(portfolioKeys.account, (account) => account && { ...account, profile });
      // The name and avatar are embedded in most other resources.
      void queryClient.invalidateQueries();
    },
  });
}
