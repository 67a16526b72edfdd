import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createChapterFileRouter(_context: ServerContext): Router {
  return Router(); // STUB(chapters)
}
