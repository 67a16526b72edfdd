import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { describe, it } from 'node:test';
import { promisify } from 'node:util';
import { createTestProject } from '../support/projects';
import { CONTENT_KINDS, createTestContent, postReport, runCommand } from '../support/safety';
import { startTestServer } from '../support/server';
import { createTestUser } from '../support/users';

const ENTRY_POINT = path.join(import.meta.dirname, '../../src/moderate.ts');
const server = await startTestServer();

async function createReportedContent(targetKind: (typeof CONTENT_KINDS)[number] = 'post') {
  const [reporter, author] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const targetId = await createTestContent(server, targetKind, author, reporter);
  const { body: report } = await postReport(reporter, targetKind, targetId).expect(201);
  const titlePattern = new RegExp(`^Report ${report.id}: ${targetKind} ${targetId} by @${author.handle}$`, 'm');
  return { reporter, author, targetId, reportId: report.id, titlePattern };
}

function runEntryPoint(...commandLine: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_POINT, ...commandLine], {
    env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
  });
}

describe('moderate', () => {
  it('prints the open reports', async () => {
    const { titlePattern } = await createReportedContent();

    assert.match((await runEntryPoint('reports')).stdout, titlePattern);
  });

  it('exits with status 1 and one line for an invalid argument', async () => {
    await assert.rejects(runEntryPoint('close', 'abc'), {
      code: 1,
      stderr: 'id must be a positive integer, received "abc"\n',
    });
  });

  for (const [commandLine, expectedError] of [
    ['purge', /Usage:/],
    ['remove post', /Usage:/],
    ['remove post 1 2', /Usage:/],
    ['remove profile 1', /kind must be post, project, recommendation or message, received "profile"/],
    ['close 999999', /No open report has id 999999/],
    ['suspend nobody_here', /No account has the username or e-mail address "nobody_here"/],
    ['delete-account @maya', /delete-account requires an e-mail address, received "@maya"/],
  ] as const) {
    it(`refuses "${commandLine}"`, async () => {
      await assert.rejects(runCommand(server, ...commandLine.split(' ')), expectedError);
    });
  }
});

describe('moderate close', () => {
  it('removes the report from the list', async () => {
    const { reportId, titlePattern } = await createReportedContent();

    await runCommand(server, 'close', reportId);

    assert.doesNotMatch(await runCommand(server, 'reports'), titlePattern);
  });
});

describe('moderate remove', () => {
  for (const kind of CONTENT_KINDS) {
    it(`removes a ${kind}`, async () => {
      const { reporter, targetId } = await createReportedContent(kind);

      await runCommand(server, 'remove', kind, targetId);

      await postReport(reporter, kind, targetId, { details: 'Second report' }).expect(404);
    });

    it(`refuses an unknown ${kind}`, async () => {
      await assert.rejects(runCommand(server, 'remove', kind, '999999'), { message: `No ${kind} has id 999999` });
    });
  }

  it("closes the content's reports", async () => {
    const { targetId, titlePattern } = await createReportedContent();

    await runCommand(server, 'remove', 'post', targetId);

    assert.doesNotMatch(await runCommand(server, 'reports'), titlePattern);
  });

  it("compacts a suspended owner's remaining projects", async () => {
    const { author, targetId } = await createReportedContent('project');
    const { id } = await createTestProject(author);
    await runCommand(server, 'suspend', author.handle);

    await runCommand(server, 'remove', 'project', targetId);

    const { rows } = await server.context.pool.query('SELECT id, position FROM projects WHERE owner_id = $1', [
      author.id,
    ]);
    assert.deepEqual(rows, [{ id, position: 0 }]);
  });
});

describe('moderate delete-account', () => {
  it('deletes the account of an address in any case', async () => {
    const user = await createTestUser(server);

    await runCommand(server, 'delete-account', user.email.toUpperCase());

    await server.visitor.get(`/u/${user.handle}`).expect(404);
  });
});
