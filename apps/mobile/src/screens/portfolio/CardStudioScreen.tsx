import type { ReactElement } from 'react';
import { CardEditor } from '../../components/card/CardEditor';
import { QueryStatusView } from '../../components/QueryStatusView';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useCard } from '../../hooks/useCard';

export function CardStudioScreen(): ReactElement {
  const cardQuery = useCard();

  if (cardQuery.data) return <CardEditor card={cardQuery.data} />;
  return (
    <StackScreenLayout title="Business Card">
      <QueryStatusView query={cardQuery} />
    </StackScreenLayout>
  );
}
