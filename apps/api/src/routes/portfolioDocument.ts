import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createPortfolioDocumentRouter(_context: ServerContext): Router {
  return Router(); // STUB(trade)
}
