import type { ReactElement } from 'react';
import { EventEditor } from '../../components/chapters/EventEditor';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { useEvent } from '../../hooks/useEvents';
import type { ScreenProps } from '../../types/navigation';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const eventQuery = useEvent(route.params.eventId);

  if (eventQuery.data) return <EventEditor chapterId={eventQuery.data.chapterId} event={eventQuery.data} />;
  return <QueryStatusScreen title="Edit event" query={eventQuery} />;
}
