import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createMessageRouter(_context: ServerContext): Router {
  return Router(); // STUB(chat-server)
}
