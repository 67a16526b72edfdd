import { z } from 'zod';
import { clientIdSchema } from './common';
import type { UserSummary } from './display';
import { LIMITS } from './limits';
import { createLineSchema, createOptionalTextSchema, createTextSchema } from './text';

const TIME_ERROR = 'Choose a date and time.';
// iCalendar has four-digit years.
const MAX_EVENT_TIME_MS = Date.UTC(9999, 0);

/** Accepts an ISO 8601 time with any offset and converts it to UTC. */
export const eventTimeSchema = z.iso
  .datetime({ offset: true, error: TIME_ERROR })
  .refine((time) => Date.parse(time) >= 0 && Date.parse(time) <= MAX_EVENT_TIME_MS, TIME_ERROR)
  .transform((time) => new Date(time).toISOString());

export const eventInputSchema = z
  .object({
    title: createLineSchema(LIMITS.titleLength).min(1, 'Enter a title.'),
    startsAt: eventTimeSchema,
    endsAt: eventTimeSchema,
    location: createOptionalTextSchema(createLineSchema(LIMITS.nameLength)),
    notes: createOptionalTextSchema(createTextSchema(LIMITS.descriptionLength)),
    clientId: clientIdSchema,
  })
  .refine((event) => Date.parse(event.endsAt) > Date.parse(event.startsAt), {
    path: ['endsAt'],
    error: 'The event must end after it starts.',
  });
export type EventInput = z.infer<typeof eventInputSchema>;

export const rsvpAnswerSchema = z.enum(['going', 'maybe', 'no'], 'Answer Going, Maybe or No.');
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

export const rsvpInputSchema = z.object({ answer: rsvpAnswerSchema });

export type ChapterEvent = {
  id: string;
  chapterId: string;
  title: string;
  startsAt: string;
  endsAt: string;
  location: string;
  notes: string;
  editCount: number;
  rsvpCounts: Record<RsvpAnswer, number>;
  /** The caller's answer. */
  answer: RsvpAnswer | null;
};

export type Rsvp = UserSummary & { eventId: string; answer: RsvpAnswer };

/** An event in progress is still upcoming. */
export function hasEventEnded(event: Pick<ChapterEvent, 'endsAt'>, now: Date): boolean {
  return new Date(event.endsAt) <= now;
}
