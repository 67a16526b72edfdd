import { randomUUID } from 'node:crypto';
import type { ReportTargetKind } from '@tiebeam/contracts';
import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import { runModerationCommand } from '../../src/moderationCommands';
import { postDirectChat } from './chats';
import { createTestPost } from './posts';
import { createTestProject } from './projects';
import { createTestRecommendation } from './recommendations';
import { openTestSocket } from './sockets';
import { putProfile, type TestUser } from './users';

export const CONTENT_KINDS = ['post', 'project', 'recommendation', 'message'] as const;

/** Returns text that no other test stores. It is long enough for a recommendation. */
export function generateMarker() {
  return `marker${randomUUID().replaceAll('-', '').slice(0, 16)}`;
}

/** Creates content by `author` that `viewer` may see, and returns the id by which it is reported. */
export async function createTestContent(
  server: ServerInstance,
  targetKind: ReportTargetKind,
  author: TestUser,
  viewer: TestUser,
  text = generateMarker(),
): Promise<string> {
  switch (targetKind) {
    case 'profile':
      return (await putProfile(author, { headline: text }).expect(200)).body.userId;
    case 'post':
      return (await createTestPost(author, { text })).id;
    case 'project':
      return (await createTestProject(author, { description: text })).id;
    case 'recommendation':
      return (await createTestRecommendation(author, viewer, { text })).id;
    case 'message': {
      const { body } = await postDirectChat(author, viewer);
      const socket = await openTestSocket(server, author);
      await socket.sendMessage(body.id, { body: text });
      return (await socket.waitForEvent('ack')).id;
    }
  }
}

export function postReport(reporter: TestUser, targetKind: string, targetId: unknown, fields: object = {}) {
  return reporter.client.post('/reports').send({ targetKind, targetId, reason: 'Spam or scam', ...fields });
}

export function runCommand({ context }: ServerInstance, ...commandLine: string[]) {
  return runModerationCommand(context.pool, commandLine, context.clock.getDate());
}
