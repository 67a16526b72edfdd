import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createFollowRouter(_context: ServerContext): Router {
  return Router(); // STUB(people)
}
