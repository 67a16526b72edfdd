import { Router } from 'express';
import type { ServerContext } from '../types/context';
import { LEGAL_PAGES, renderLegalPage } from '../views/legalPages';

export function createLegalPageRouter({ config }: ServerContext): Router {
  const router = Router();

  for (const page of LEGAL_PAGES) {
    router.get(page.path, (_request, response) => {
      response.send(renderLegalPage(config, page));
    });
  }

  return router;
}
