import type { ReactElement } from 'react';
import { EventMenuButton } from '../../components/chapters/EventMenuButton';
import { EventDetails } from '../../components/chapters/EventDetails';
import { SectionedList } from '../../components/chapters/SectionedList';
import { EmptyListView } from '../../components/EmptyListView';
import { PersonItem } from '../../components/PersonItem';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useEvent, useRsvps } from '../../hooks/useEvents';
import { RSVP_LABELS } from '../../lib/eventFormatting';
import { getVisibleData } from '../../lib/queryData';
import type { ScreenProps } from '../../types/navigation';

export function ChapterEventScreen({ navigation, route }: ScreenProps<'ChapterEvent'>): ReactElement {
  const eventQuery = useEvent(route.params.eventId);
  const rsvpsQuery = useRsvps(route.params.eventId);
  const event = getVisibleData(eventQuery);

  if (!event) return <QueryStatusScreen title="Event" query={eventQuery} />;

  return (
    <StackScreenLayout title="Event" actions={<EventMenuButton event={event} />}>
      <SectionedList
        query={rsvpsQuery}
        keyExtractor={(rsvp) => rsvp.userId}
        ListHeaderComponent={<EventDetails event={event} />}
        getSectionTitle={({ answer }) => `${RSVP_LABELS[answer]} · ${event.rsvpCounts[answer]}`}
        renderRow={(rsvp) => (
          <PersonItem
            user={rsvp}
            details={[`@${rsvp.handle}`]}
            onPress={() => navigation.navigate('Profile', { userId: rsvp.userId })}
          />
        )}
        emptyView={<EmptyListView icon="people-outline" title="No answers yet" />}
        onRefresh={eventQuery.refetch}
      />
    </StackScreenLayout>
  );
}
