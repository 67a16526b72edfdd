import { hasEventEnded, type ChapterEvent } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChapter } from '../../hooks/useChapters';
import { formatEventPeriod } from '../../lib/eventFormatting';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { LinkedText } from '../LinkedText';
import { Panel } from '../Panel';
import { CalendarButton } from './CalendarButton';
import { cardStyles } from './cardStyles';
import { DateTile } from './DateTile';
import { RsvpControl } from './RsvpControl';

type Props = { event: ChapterEvent };

export function EventDetails({ event }: Props): ReactElement {
  const chapter = useChapter(event.chapterId).data;
  const facts = Object.entries({ When: formatEventPeriod(event), Where: event.location, Notes: event.notes });

  return (
    <View style={styles.container}>
      <View style={cardStyles.row}>
        <DateTile time={event.startsAt} />
        <View style={cardStyles.fill}>
          <AppText role="heading" size="title" weight="bold">
            {event.title}
          </AppText>
          <AppText size="small" color="secondaryText" numberOfLines={1}>
            {chapter?.name}
          </AppText>
        </View>
      </View>
      <Panel>
        {facts
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <View key={label} accessible style={styles.fact}>
              <AppText size="caption" color="secondaryText">
                {label}
              </AppText>
              <LinkedText text={value} selectable />
            </View>
          ))}
      </Panel>
      {hasEventEnded(event, new Date()) ? (
        <AppText size="small" color="secondaryText">
          This event has ended.
        </AppText>
      ) : (
        <>
          <RsvpControl event={event} />
          <CalendarButton event={event} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  fact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
