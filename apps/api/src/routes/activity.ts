import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createActivityRouter(_context: ServerContext): Router {
  return Router(); // STUB(notifications)
}
