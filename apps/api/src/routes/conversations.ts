import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createConversationRouter(_context: ServerContext): Router {
  return Router(); // STUB(chat-server)
}
