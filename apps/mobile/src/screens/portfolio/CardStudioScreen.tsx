import type { ReactElement } from 'react';
import { CardEditor } from '../../components/card/CardEditor';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { useCard } from '../../hooks/useCard';

export function CardStudioScreen(): ReactElement {
  const cardQuery = useCard();

  if (cardQuery.data) return <CardEditor card={cardQuery.data} />;
  return <QueryStatusScreen title="Business Card" query={cardQuery} />;
}
