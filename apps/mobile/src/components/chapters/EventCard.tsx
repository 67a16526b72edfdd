import { hasEventEnded, type ChapterEvent } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnRsvp } from '../../hooks/useEvents';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatEventPeriod, formatRsvpCounts } from '../../lib/eventFormatting';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { PressableArea } from '../PressableArea';
import { CalendarButton } from './CalendarButton';
import { cardStyles } from './cardStyles';
import { DateTile } from './DateTile';
import { RsvpControl } from './RsvpControl';

type Props = { event: ChapterEvent };

export function EventCard({ event }: Props): ReactElement {
  const navigation = useStackNavigation();
  const attendance = formatRsvpCounts(useOwnRsvp(event).rsvpCounts);
  const period = formatEventPeriod(event);

  return (
    <Panel style={cardStyles.card}>
      <View style={cardStyles.content}>
        <PressableArea
          aria-label={event.title}
          accessibilityHint={[period, event.location, attendance].join(', ')}
          onPress={() => navigation.navigate('ChapterEvent', { eventId: event.id })}
          style={cardStyles.row}
        >
          <DateTile time={event.startsAt} />
          <View style={styles.text}>
            <AppText weight="semibold" numberOfLines={2}>
              {event.title}
            </AppText>
            <AppText size="small" color="secondaryText">
              {period}
            </AppText>
            {event.location ? (
              <AppText size="small" color="secondaryText" numberOfLines={1}>
                {event.location}
              </AppText>
            ) : null}
            <AppText size="small" color="secondaryText">
              {attendance}
            </AppText>
          </View>
        </PressableArea>
        {!hasEventEnded(event, new Date()) && (
          <>
            <View style={styles.calendarButton}>
              <CalendarButton event={event} isIconOnly />
            </View>
            <RsvpControl event={event} />
          </>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingRight: spacing.xxl },
  calendarButton: { position: 'absolute', top: 0, right: 0 },
});
