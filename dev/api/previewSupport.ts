import type { IncomingMessage, RequestListener, Server } from 'node:http';
import cors from 'cors';

/** A browser cannot set headers on a WebSocket handshake, so the preview sends its token in the query string. */
function moveTokenToHeader(request: IncomingMessage): void {
  const url = new URL(request.url ?? '/', 'http://localhost');
  const token = url.searchParams.get('token');
  if (!token) return;
  request.headers.authorization = `Bearer ${token}`;
  request.url = url.pathname;
}

/** Adds what only the browser preview needs: CORS, and socket authentication by query string. */
export function addPreviewSupport(httpServer: Server): void {
  const [handleRequest] = httpServer.listeners('request') as [RequestListener];
  const handleCors = cors({ maxAge: 600 });
  httpServer.removeListener('request', handleRequest);
  httpServer.on('request', (request, response) =>
    handleCors(request, response, () => handleRequest(request, response)),
  );
  httpServer.prependListener('upgrade', moveTokenToHeader);
}
