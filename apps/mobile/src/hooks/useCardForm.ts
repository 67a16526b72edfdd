import { cardInputSchema, type Card } from '@tiebeam/contracts';
import { fetchCard } from '../lib/api/cards';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';
import { useSaveCard } from './useCard';
import { useDraftForm, type DraftForm } from './useDraftForm';

type CardValues = Pick<Card, 'template' | 'accentHex' | 'shownFields'> & {
  phone: string;
  email: string;
  website: string;
  /** Holds the logo, or is empty. */
  photos: DraftPhoto[];
};

export type CardForm = DraftForm<CardValues>;

function buildCardValues(card: Card): CardValues {
  return {
    template: card.template,
    accentHex: card.accentHex,
    shownFields: card.shownFields,
    phone: card.phone ?? '',
    email: card.email ?? '',
    website: card.website ?? '',
    photos: card.logoKey ? [{ key: card.logoKey }] : [],
  };
}

export function useCardForm(card: Card, onSaved: () => void): CardForm {
  const { api } = useSession();
  const saveCard = useSaveCard();

  return useDraftForm({
    draftName: 'card',
    initialValues: buildCardValues(card),
    fetchLatestValues: () => fetchCard(api).then(buildCardValues),
    async onSubmit(values) {
      await saveCard.mutateAsync({ input: cardInputSchema.parse(values), photos: values.photos });
      onSaved();
    },
  });
}
