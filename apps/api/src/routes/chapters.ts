import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createChapterRouter(_context: ServerContext): Router {
  return Router(); // STUB(chapters)
}
