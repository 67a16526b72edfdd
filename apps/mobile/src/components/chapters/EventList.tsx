import { hasEventEnded, type Chapter } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useEvents } from '../../hooks/useEvents';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { EmptyListView } from '../EmptyListView';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../FloatingButton';
import { EventCard } from './EventCard';
import { SectionedList } from './SectionedList';

type Props = { chapter: Chapter };

export function EventList({ chapter }: Props): ReactElement {
  const navigation = useStackNavigation();
  const eventsQuery = useEvents(chapter.id);
  const isAdmin = chapter.role === 'admin';
  // The server ordered the list at this time; a later one could split it into more than two sections.
  const listedAt = new Date(eventsQuery.dataUpdatedAt);

  return (
    <>
      <SectionedList
        query={eventsQuery}
        keyExtractor={(event) => event.id}
        getSectionTitle={(event) => (hasEventEnded(event, listedAt) ? 'Past' : 'Upcoming')}
        renderRow={(event) => <EventCard event={event} />}
        emptyView={
          <EmptyListView
            icon="calendar-outline"
            title="No events yet"
            message={
              isAdmin
                ? 'Schedule a site visit, a review or a talk, and see who is coming.'
                : 'Events that admins schedule appear here.'
            }
          />
        }
        contentContainerStyle={FLOATING_BUTTON_INSET}
      />
      {isAdmin && (
        <FloatingButton
          icon="add"
          label="New event"
          onPress={() => navigation.navigate('NewEvent', { chapterId: chapter.id })}
        />
      )}
    </>
  );
}
