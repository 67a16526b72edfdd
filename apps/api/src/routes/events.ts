import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createEventRouter(_context: ServerContext): Router {
  return Router(); // STUB(chapters)
}
