import { Router } from 'express';
import type { ServerContext } from '../types/context';

export function createPeopleRouter(_context: ServerContext): Router {
  return Router(); // STUB(people)
}
