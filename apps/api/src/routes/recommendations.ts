import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createRecommendationRouter(_context: ServerContext): Router {
  return Router(); // STUB(people)
}
