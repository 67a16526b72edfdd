import type { ServerResponse } from 'node:http';
import { Router, static as serveStaticFiles } from 'express';
import { ASSET_DIRECTORY, FONT_DIRECTORY } from '../directories';

function allowCaching(response: ServerResponse): void {
  response.setHeader('Cache-Control', 'public, max-age=3600');
}

export function createAssetRouter(): Router {
  const router = Router();
  router.use('/fonts', serveStaticFiles(FONT_DIRECTORY, { setHeaders: allowCaching }));
  router.use(serveStaticFiles(ASSET_DIRECTORY, { setHeaders: allowCaching }));
  return router;
}
