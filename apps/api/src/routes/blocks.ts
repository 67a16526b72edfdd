import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createBlockRouter(_context: ServerContext): Router {
  return Router(); // STUB(safety)
}
