import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createLegalPageRouter(_context: ServerContext): Router {
  return Router(); // STUB(safety)
}
