import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createAccountDataRouter(_context: ServerContext): Router {
  return Router(); // STUB(safety)
}
