import { idSchema, peopleFilterSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { z } from 'zod';
import { parsePageQuery } from '../lib/pagination';
import { getUserId } from '../middleware/authentication';
import { getSuggestionPage, searchPeople } from '../services/people';
import type { ServerContext } from '../types/context';

const countSchema = z.int32().nonnegative();
const suggestionCursorSchema = z.tuple([countSchema, idSchema]);

export function createPeopleRouter({ pool }: ServerContext): Router {
  const router = Router();

  router.get('/profiles', async (request, response) => {
    const filter = peopleFilterSchema.parse(request.query);
    const page = parsePageQuery(request.query, countSchema);
    response.json(await searchPeople(pool, getUserId(request), filter, page));
  });

  router.get('/profiles/suggested', async (request, response) => {
    const { profession = null } = peopleFilterSchema.parse(request.query);
    const page = parsePageQuery(request.query, suggestionCursorSchema);
    response.json(await getSuggestionPage(pool, getUserId(request), profession, page));
  });

  return router;
}
