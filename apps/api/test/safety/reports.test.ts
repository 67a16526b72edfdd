import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '../../src/lib/time';
import { insertTestBlock } from '../support/relationships';
import { CONTENT_KINDS, createTestContent, generateMarker, postReport, runCommand } from '../support/safety';
import { startTestServer } from '../support/server';
import { createTestUser, createUserPair, putProfile, type TestUser } from '../support/users';
import { waitForJobs } from '../support/waiting';

const SUPPORT_EMAIL = 'support@example.com';
const server = await startTestServer({ environment: { SUPPORT_EMAIL } });

async function listReportMails(reportId: string) {
  await waitForJobs(server);
  return server.receivedMails.filter(
    ({ to, subject }) => to === SUPPORT_EMAIL && subject.includes(`Report ${reportId}:`),
  );
}

async function reachReportLimit(reporter: TestUser, author: TestUser) {
  for (let index = 0; index < 20; index++) {
    await postReport(reporter, 'profile', author.id, { details: String(index) }).expect(201);
  }
}

describe('POST /reports', () => {
  for (const targetKind of ['profile', ...CONTENT_KINDS] as const) {
    it(`mails the text of a reported ${targetKind} to SUPPORT_EMAIL`, async () => {
      const [reporter, author] = await createUserPair(server);
      const text = generateMarker();
      const targetId = await createTestContent(server, targetKind, author, reporter, text);

      const { body: report } = await postReport(reporter, targetKind, targetId).expect(201);

      const [mail] = await listReportMails(report.id);
      assert.match(mail.text, new RegExp(`^> ${text}$`, 'm'));
    });

    it(`returns 404 for an unknown ${targetKind}`, async () => {
      await postReport(await createTestUser(server), targetKind, '999999').expect(404);
    });
  }

  for (const targetKind of CONTENT_KINDS) {
    it(`returns 404 for a ${targetKind} that the reporter may not see`, async () => {
      const [viewer, author] = await createUserPair(server);
      const targetId = await createTestContent(server, targetKind, author, viewer);
      await Promise.all([viewer, author].map((user) => putProfile(user, { isPublic: false })));

      await postReport(await createTestUser(server), targetKind, targetId).expect(404);
    });
  }

  it('accepts a private profile, whose name is visible', async () => {
    const author = await createTestUser(server, { isPublic: false });

    await postReport(await createTestUser(server), 'profile', author.id).expect(201);
  });

  it("accepts a profile in the reporter's Blocked list", async () => {
    const [reporter, author] = await createUserPair(server);
    await insertTestBlock(server, reporter, author);

    await postReport(reporter, 'profile', author.id).expect(201);
  });

  it('returns 404 for the profile of a user who blocked the reporter', async () => {
    const [reporter, author] = await createUserPair(server);
    await insertTestBlock(server, author, reporter);

    await postReport(reporter, 'profile', author.id).expect(404);
  });

  it('accepts a message whose sender has since blocked the reporter', async () => {
    const [reporter, author] = await createUserPair(server);
    const messageId = await createTestContent(server, 'message', author, reporter);
    await insertTestBlock(server, author, reporter);

    await postReport(reporter, 'message', messageId).expect(201);
  });

  it('accepts a message of a deleted user', async () => {
    const [reporter, author] = await createUserPair(server);
    const messageId = await createTestContent(server, 'message', author, reporter);
    await author.client.delete('/me').expect(204);

    await postReport(reporter, 'message', messageId).expect(201);
  });

  it("returns 422 for the reporter's own profile", async () => {
    const user = await createTestUser(server);

    await postReport(user, 'profile', user.id).expect(422);
  });

  for (const [description, fields] of Object.entries({
    'a blank reason': { reason: '  ' },
    'a reason with NUL': { reason: 'Spam\0' },
    'details of 5,001 characters': { details: 'a'.repeat(5001) },
    'an unknown targetKind': { targetKind: 'chapter' },
    'a targetId beyond bigint': { targetId: '9'.repeat(30) },
  })) {
    it(`returns 422 on the field for ${description}`, async () => {
      const [reporter, author] = await createUserPair(server);

      const { body } = await postReport(reporter, 'profile', author.id, fields).expect(422);

      assert.deepEqual(Object.keys(body.error.fields), Object.keys(fields));
    });
  }

  it('returns the first report for a retry', async () => {
    const [reporter, author] = await createUserPair(server);
    const firstResponse = await postReport(reporter, 'profile', author.id);

    const secondResponse = await postReport(reporter, 'profile', author.id).expect(200);

    assert.deepEqual(secondResponse.body, firstResponse.body);
  });

  it('keeps the reported text after its author deletes it', async () => {
    const [reporter, author] = await createUserPair(server);
    const text = generateMarker();
    const postId = await createTestContent(server, 'post', author, reporter, text);
    await postReport(reporter, 'post', postId);

    await author.client.delete(`/posts/${postId}`).expect(204);

    assert.match(await runCommand(server, 'reports'), new RegExp(text));
  });

  it("quotes each line of the reporter's text without its control characters", async () => {
    const [reporter, author] = await createUserPair(server);

    const { body: report } = await postReport(reporter, 'profile', author.id, { details: 'One\r\nTwo\u001b[2J' });

    const [mail] = await listReportMails(report.id);
    assert.match(mail.text, /^Details:\n> One\n> Two \[2J$/m);
  });

  it('returns 429 for the 21st report in an hour', async () => {
    const [reporter, author] = await createUserPair(server);
    await reachReportLimit(reporter, author);

    await postReport(reporter, 'profile', author.id).expect(429).expect('Retry-After', /^\d+$/);
  });

  it('accepts reports again an hour after the limit', async () => {
    const [reporter, author] = await createUserPair(server);
    await reachReportLimit(reporter, author);

    server.clock.advanceTime(HOUR_MS);

    await postReport(reporter, 'profile', author.id).expect(201);
  });
});
