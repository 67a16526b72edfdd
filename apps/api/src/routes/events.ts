import { eventInputSchema, eventTimeSchema, idSchema, rsvpAnswerSchema, rsvpInputSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { z } from 'zod';
import { buildEventCalendar } from '../lib/icalendar';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import {
  createEvent,
  deleteEvent,
  getEvent,
  getEventPage,
  getRsvpPage,
  saveRsvp,
  updateEvent,
} from '../services/events';
import type { ServerContext } from '../types/context';

const eventCursorSchema = z.object({
  startsAt: eventTimeSchema,
  endsAt: eventTimeSchema,
  id: idSchema,
  listedAt: eventTimeSchema,
});
const rsvpCursorSchema = z.object({ answer: rsvpAnswerSchema, userId: idSchema });

export function createEventRouter(context: ServerContext): Router {
  const { pool, config, clock } = context;
  const router = Router();

  router.get('/chapters/:id/events', async (request, response) => {
    const page = parsePageQuery(request.query, eventCursorSchema);
    response.json(await getEventPage(context, parseId(request.params.id), getUserId(request), page));
  });

  router.post('/chapters/:id/events', async (request, response) => {
    const input = eventInputSchema.parse(request.body);
    const { event, isCreated } = await createEvent(context, getUserId(request), parseId(request.params.id), input);
    response.status(isCreated ? 201 : 200).json(event);
  });

  router.get('/events/:id', async (request, response) => {
    response.json(await getEvent(pool, parseId(request.params.id), getUserId(request)));
  });

  router.put('/events/:id', async (request, response) => {
    const input = eventInputSchema.parse(request.body);
    response.json(await updateEvent(pool, getUserId(request), parseId(request.params.id), input));
  });

  router.delete('/events/:id', async (request, response) => {
    await deleteEvent(pool, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  router.put('/events/:id/rsvp', async (request, response) => {
    const { answer } = rsvpInputSchema.parse(request.body);
    response.json(await saveRsvp(pool, getUserId(request), parseId(request.params.id), answer));
  });

  router.get('/events/:id/rsvps', async (request, response) => {
    const page = parsePageQuery(request.query, rsvpCursorSchema);
    response.json(await getRsvpPage(pool, parseId(request.params.id), getUserId(request), page));
  });

  router.get('/events/:id/calendar.ics', async (request, response) => {
    const event = await getEvent(pool, parseId(request.params.id), getUserId(request));
    response.attachment('event.ics').send(buildEventCalendar(event, config.publicUrl, clock.getDate()));
  });

  return router;
}
