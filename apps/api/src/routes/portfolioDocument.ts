import { portfolioQuerySchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import { getPortfolioDocument } from '../services/portfolioDocument';
import type { ServerContext } from '../types/context';
import { renderPortfolioDocument } from '../views/portfolioDocument';

export function createPortfolioDocumentRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/me/portfolio.html', async (request, response) => {
    const { projectIds } = portfolioQuerySchema.parse(request.query);
    response.send(renderPortfolioDocument(await getPortfolioDocument(context, getUserId(request), projectIds)));
  });

  return router;
}
