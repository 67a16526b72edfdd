import type { ChapterEvent } from '@tiebeam/contracts';
import { ICalCalendar } from 'ical-generator';

// RFC 5545 text allows no control character except a tab and an escaped line break.
const FORBIDDEN_CHARACTERS = /(?![\t\r\n])\p{Cc}/gu;

/** The UID is stable and the SEQUENCE increases with each edit, so a second import can replace the first. */
export function buildEventCalendar(event: ChapterEvent, publicUrl: string, now: Date): string {
  const calendar = new ICalCalendar({ prodId: { company: 'Tiebeam', product: 'Chapters' } });
  calendar.createEvent({
    id: `event-${event.id}@${new URL(publicUrl).hostname}`,
    sequence: event.editCount,
    stamp: now,
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    location: event.location || null,
    description: event.notes.replace(FORBIDDEN_CHARACTERS, ' ') || null,
  });
  return `${calendar.toString()}\r\n`;
}
