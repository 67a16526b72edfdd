import { idSchema, postInputSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { parsePageQuery } from '../lib/pagination';
import { parseId } from '../lib/parameters';
import { getUserId } from '../middleware/authentication';
import {
  createPost,
  deletePost,
  getChapterPostPage,
  getFeedPage,
  getPost,
  likePost,
  unlikePost,
} from '../services/posts';
import type { ServerContext } from '../types/context';

export function createPostRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/feed', async (request, response) => {
    response.json(await getFeedPage(pool, getUserId(request), parsePageQuery(request.query, idSchema)));
  });

  router.get('/chapters/:id/posts', async (request, response) => {
    const page = parsePageQuery(request.query, idSchema);
    response.json(await getChapterPostPage(pool, parseId(request.params.id), getUserId(request), page));
  });

  router.post('/posts', async (request, response) => {
    const input = postInputSchema.parse(request.body);
    const { post, isCreated } = await createPost(context, getUserId(request), input);
    response.status(isCreated ? 201 : 200).json(post);
  });

  router.get('/posts/:id', async (request, response) => {
    response.json(await getPost(pool, parseId(request.params.id), getUserId(request)));
  });

  router.delete('/posts/:id', async (request, response) => {
    await deletePost(pool, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  router.put('/posts/:id/like', async (request, response) => {
    await likePost(context, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  router.delete('/posts/:id/like', async (request, response) => {
    await unlikePost(pool, getUserId(request), parseId(request.params.id));
    response.status(204).end();
  });

  return router;
}
