import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Card, CardInput } from '@tiebeam/contracts';
import { fetchCard, saveCard } from '../lib/api/cards';
import { portfolioKeys } from '../lib/queryKeys/portfolio';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';

export function useCard(): UseQueryResult<Card> {
  const { api } = useSession();
  return useQuery({ queryKey: portfolioKeys.card, queryFn: () => fetchCard(api) });
}

/** `photos` holds the logo, or is empty. */
export function useSaveCard(): UseMutationResult<Card, Error, { input: CardInput; photos: DraftPhoto[] }> {
  const { api, photoUploader, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ input, photos }) =>
      photoUploader.submitWithPhotos(photos, ([logoKey = null]) => saveCard(api, { ...input, logoKey })),
    onSuccess(card) {
      queryClient.setQueryData(portfolioKeys.card, card);
      void queryClient.invalidateQueries({ queryKey: portfolioKeys.account });
    },
  });
}
