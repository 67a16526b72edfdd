import { reportInputSchema } from '@tiebeam/contracts';
import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import { createReport } from '../services/reports';
import type { ServerContext } from '../types/context';

export function createReportRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/reports', async (request, response) => {
    const input = reportInputSchema.parse(request.body);
    const { report, isCreated } = await createReport(context, getUserId(request), input);
    response.status(isCreated ? 201 : 200).json(report);
  });

  return router;
}
