import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createReportRouter(_context: ServerContext): Router {
  return Router(); // STUB(safety)
}
