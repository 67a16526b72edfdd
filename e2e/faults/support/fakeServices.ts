import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { TestContext } from 'node:test';
import { listenOnLoopback, LOOPBACK_HOST, startUrlProxy } from './tcpProxy';

async function startHttpServer(test: TestContext, handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  test.after(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
}

/** An in-memory bucket behind a proxy. It answers PutObject and GetObject, and checks no signature. */
export async function startFakeBucket(test: TestContext) {
  const objectsByPath = new Map<string | undefined, Buffer>();
  const url = await startHttpServer(test, async (request, response) => {
    const objectPath = request.url?.split('?')[0];
    if (request.method === 'PUT') objectsByPath.set(objectPath, await buffer(request));
    response.end(request.method === 'GET' ? objectsByPath.get(objectPath) : undefined);
  });
  const proxy = await startUrlProxy(url);
  test.after(proxy.stop);

  const environment = {
    MEDIA_DIRECTORY: '',
    S3_BUCKET: 'tiebeam',
    S3_ENDPOINT: `http://${proxy.address}`,
    AWS_REGION: 'us-east-1',
    AWS_ACCESS_KEY_ID: 'test',
    AWS_SECRET_ACCESS_KEY: 'test',
    AWS_EC2_METADATA_DISABLED: 'true',
  };
  return { proxy, environment };
}

/** A gorush endpoint that holds each request, and so the job that sent it, until `answerRequest`. */
export async function startFakePushGateway(test: TestContext) {
  const responses: ServerResponse[] = [];
  const url = await startHttpServer(test, (_request, response) => responses.push(response));

  return {
    environment: { PUSH_GATEWAY_URL: url },
    countRequests: () => responses.length,
    answerRequest: (index: number) => responses[index].end(JSON.stringify({ counts: 1, logs: [] })),
  };
}
