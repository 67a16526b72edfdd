import type supertest from 'supertest';
import type { CallerName, RouteFixture } from './routeFixture';

/** A valid request to one route. */
export type RouteCase = {
  /** The method and the path as mounted, such as "PUT /projects/:id". */
  route: string;
  /** One value for each parameter of the path. */
  parameters?: string[];
  query?: Record<string, unknown>;
  /** The decoded `cursor` query parameter of a list. */
  cursor?: unknown;
  body?: unknown;
  file?: { name: string; content: Buffer };
  /** Who may make the request. The default is the owner. */
  caller?: CallerName;
  /** The status for each signed-in caller who may not. Absent when the route reaches only the caller's own data. */
  deniedStatuses?: Partial<Record<CallerName, number>>;
  /** The default is 401. */
  visitorStatus?: number;
};

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export function sendRouteRequest({ callers }: RouteFixture, routeCase: RouteCase): supertest.Test {
  const { route, parameters = [], query = {}, cursor, body, file, caller = 'owner' } = routeCase;
  const [method, pathPattern] = route.split(' ');
  const remainingParameters = [...parameters];
  const path = pathPattern.replace(/:\w+/g, () => remainingParameters.shift() ?? '');

  const request = callers[caller].client[method.toLowerCase() as Method](path).query(query).buffer(true);
  if (cursor !== undefined) request.query({ cursor: Buffer.from(JSON.stringify(cursor)).toString('base64url') });
  if (body !== undefined) request.type('json').send(JSON.stringify(body));
  if (file) request.attach('file', file.content, file.name);
  return request;
}
