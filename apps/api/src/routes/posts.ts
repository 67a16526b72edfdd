import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createPostRouter(_context: ServerContext): Router {
  return Router(); // STUB(feed)
}
