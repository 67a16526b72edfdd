import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createContributorRouter(_context: ServerContext): Router {
  return Router(); // STUB(trade)
}
