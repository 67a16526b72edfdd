import {
  conversationInputSchema,
  conversationQuerySchema,
  groupUpdateSchema,
  idSchema,
  muteInputSchema,
  participantsInputSchema,
  roleInputSchema,
} from '@tiebeam/contracts';
import { Router } from 'express';
import { z } from 'zod';
import { countUnreadMessages } from '../db/conversationViews';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import {
  createConversation,
  getConversation,
  getConversationPage,
  muteConversation,
  setMutedUntil,
} from '../services/conversations';
import { addParticipants, changeParticipantRole, removeParticipant, updateGroup } from '../services/groups';
import type { ServerContext } from '../types/context';

// ISO 8601 has a year 0, which PostgreSQL refuses.
const conversationCursorSchema = z.tuple([
  z.iso.datetime({ precision: 3 }).refine((time) => Date.parse(time) >= 0),
  idSchema,
]);

export function createConversationRouter(context: ServerContext): Router {
  const { pool, clock } = context;
  const router = Router();

  router.get('/conversations', async (request, response) => {
    const { query } = conversationQuerySchema.parse(request.query);
    const page = parsePageQuery(request.query, conversationCursorSchema);
    response.json(await getConversationPage(context, getUserId(request), query, page));
  });

  router.post('/conversations', async (request, response) => {
    const input = conversationInputSchema.parse(request.body);
    const { conversation, isCreated } = await createConversation(context, getUserId(request), input);
    response.status(isCreated ? 201 : 200).json(conversation);
  });

  router.get('/conversations/unread-count', async (request, response) => {
    response.json({ unreadCount: await countUnreadMessages(pool, getUserId(request)) });
  });

  router.get('/conversations/:id', async (request, response) => {
    response.json(await getConversation(pool, parseId(request.params.id), getUserId(request), clock.getDate()));
  });

  router.patch('/conversations/:id', async (request, response) => {
    const update = groupUpdateSchema.parse(request.body);
    response.json(await updateGroup(context, getUserId(request), parseId(request.params.id), update));
  });

  router.post('/conversations/:id/participants', async (request, response) => {
    const { userIds } = participantsInputSchema.parse(request.body);
    const groupId = parseId(request.params.id);
    const { conversation, isCreated } = await addParticipants(context, getUserId(request), groupId, userIds);
    response.status(isCreated ? 201 : 200).json(conversation);
  });

  router.patch('/conversations/:id/participants/:userId', async (request, response) => {
    const change = { ...roleInputSchema.parse(request.body), userId: parseId(request.params.userId) };
    response.json(await changeParticipantRole(context, getUserId(request), parseId(request.params.id), change));
  });

  router.delete('/conversations/:id/participants/:userId', async (request, response) => {
    await removeParticipant(context, getUserId(request), parseId(request.params.id), parseId(request.params.userId));
    response.status(204).end();
  });

  router.put('/conversations/:id/mute', async (request, response) => {
    const { duration } = muteInputSchema.parse(request.body);
    response.json(await muteConversation(context, getUserId(request), parseId(request.params.id), duration));
  });

  router.delete('/conversations/:id/mute', async (request, response) => {
    await setMutedUntil(pool, getUserId(request), parseId(request.params.id), null);
    response.status(204).end();
  });

  return router;
}
