import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildHttpApp } from '../../src/app';
import { createRouteFixture, type CallerName } from '../support/routeFixture';
import { sendRouteRequest } from '../support/routeRequests';
import { listRouteCases } from '../support/routeTable';
import { startTestServer } from '../support/server';

type Layer = {
  route?: { path: string; methods: object };
  handle: { stack?: Layer[] };
  match(path: string): boolean;
};

const server = await startTestServer();
// A denied request changes nothing, so those tests share one fixture.
const fixture = await createRouteFixture(server);
const routeCases = listRouteCases(fixture);

/** Express keeps only a matcher for the path at which a router is mounted. */
function findMountPath(layer: Layer) {
  if (layer.match('/')) return '';
  return layer.match('/u') ? '/u' : '<unknown mount path>';
}

function listMountedRoutes(layers: Layer[], mountPath = ''): string[] {
  return layers.flatMap((layer) => {
    const { route, handle } = layer;
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${mountPath}${route.path}`);
    return listMountedRoutes(handle.stack ?? [], mountPath + findMountPath(layer));
  });
}

describe('the route table', () => {
  it('lists every mounted route', () => {
    const mountedRoutes = listMountedRoutes(buildHttpApp(server.context).router.stack as unknown as Layer[]);

    assert.deepEqual(routeCases.map(({ route }) => route).sort(), mountedRoutes.sort());
  });

  it('holds only requests that succeed for their permitted caller', async () => {
    const disposableFixture = await createRouteFixture(server);

    for (const routeCase of listRouteCases(disposableFixture)) {
      const { ok, status, text } = await sendRouteRequest(disposableFixture, routeCase);
      assert.ok(ok, `${routeCase.route} returned ${status}: ${text}`);
    }
  });
});

describe('permissions', () => {
  for (const routeCase of routeCases) {
    const statusesByCaller = { visitor: routeCase.visitorStatus ?? 401, ...routeCase.deniedStatuses };

    for (const [caller, expectedStatus] of Object.entries(statusesByCaller)) {
      it(`${routeCase.route} returns ${expectedStatus} to the ${caller}`, async () => {
        const response = await sendRouteRequest(fixture, { ...routeCase, caller: caller as CallerName });

        assert.equal(response.status, expectedStatus);
      });
    }
  }
});
