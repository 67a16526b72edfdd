import {
  chapterInputSchema,
  chapterInvitationInputSchema,
  idSchema,
  membershipStateSchema,
  roleInputSchema,
} from '@tiebeam/contracts';
import { Router } from 'express';
import { z } from 'zod';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import { leaveChapter, removeMember } from '../services/chapterDeparture';
import { acceptInvitation, changeMemberRole, getMemberPage, inviteMember } from '../services/chapterMembers';
import { createChapter, deleteChapter, getChapter, getChapterPage, updateChapter } from '../services/chapters';
import type { ServerContext } from '../types/context';

const chapterCursorSchema = z.object({ state: membershipStateSchema, id: idSchema });
const memberCursorSchema = roleInputSchema.extend({ state: membershipStateSchema, userId: idSchema });

export function createChapterRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/chapters', async (request, response) => {
    response.json(await getChapterPage(pool, getUserId(request), parsePageQuery(request.query, chapterCursorSchema)));
  });

  router.post('/chapters', async (request, response) => {
    const input = chapterInputSchema.parse(request.body);
    const { chapter, isCreated } = await createChapter(context, getUserId(request), input);
    response.status(isCreated ? 201 : 200).json(chapter);
  });

  router.get('/chapters/:id', async (request, response) => {
    response.json(await getChapter(pool, parseId(request.params.id), getUserId(request)));
  });

  router.put('/chapters/:id', async (request, response) => {
    const input = chapterInputSchema.parse(request.body);
    response.json(await updateChapter(pool, getUserId(request), parseId(request.params.id), input));
  });

  router.delete('/chapters/:id', async (request, response) => {
    await deleteChapter(pool, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  router.post('/chapters/:id/accept', async (request, response) => {
    response.json(await acceptInvitation(context, getUserId(request), parseId(request.params.id)));
  });

  router.get('/chapters/:id/members', async (request, response) => {
    const page = parsePageQuery(request.query, memberCursorSchema);
    response.json(await getMemberPage(pool, parseId(request.params.id), getUserId(request), page));
  });

  router.post('/chapters/:id/members', async (request, response) => {
    const { handle } = chapterInvitationInputSchema.parse(request.body);
    response.status(201).json(await inviteMember(context, getUserId(request), parseId(request.params.id), handle));
  });

  router.patch('/chapters/:id/members/:userId', async (request, response) => {
    const { role } = roleInputSchema.parse(request.body);
    const memberId = parseId(request.params.userId);
    response.json(await changeMemberRole(pool, getUserId(request), parseId(request.params.id), memberId, role));
  });

  router.delete('/chapters/:id/members/:userId', async (request, response) => {
    const chapterId = parseId(request.params.id);
    const memberId = parseId(request.params.userId);
    if (memberId === getUserId(request)) await leaveChapter(pool, memberId, chapterId);
    else await removeMember(pool, getUserId(request), chapterId, memberId);
    response.status(204).end();
  });

  return router;
}
