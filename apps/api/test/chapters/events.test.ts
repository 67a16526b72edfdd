import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '../../src/lib/time';
import { buildEventInput, createTestChapter, createTestEvent, deleteMember, postEvent } from '../support/chapters';
import { assertFields } from '../support/fieldAssertions';
import { listAllItems } from '../support/lists';
import { startTestServer } from '../support/server';
import type { TestUser } from '../support/users';

const server = await startTestServer();

async function createChapterWithEvent(fields: object = {}) {
  const chapter = await createTestChapter(server);
  const { id: eventId } = await createTestEvent(chapter.admin, chapter.chapterId, fields);
  return { ...chapter, eventId };
}

function putRsvp(user: TestUser, eventId: string, answer: string) {
  return user.client.put(`/events/${eventId}/rsvp`).send({ answer });
}

describe('POST /chapters/:id/events', () => {
  it('converts a time with an offset to UTC', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    const event = await createTestEvent(admin, chapterId, {
      startsAt: '2040-05-01T10:00:00+05:30',
      endsAt: '2040-05-01T05:00:00Z',
    });

    assert.equal(event.startsAt, '2040-05-01T04:30:00.000Z');
  });

  it('returns 422 when endsAt equals startsAt', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const time = '2040-05-01T10:00:00Z';

    const { body } = await postEvent(admin, chapterId, { startsAt: time, endsAt: time }).expect(422);

    assert.deepEqual(body.error.fields, { endsAt: 'The event must end after it starts.' });
  });

  for (const startsAt of ['tomorrow', '2040-02-30T10:00:00Z', '0000-01-01T00:00:00Z', '2040-05-01T10:00:00', null]) {
    it(`returns 422 when startsAt is ${startsAt}`, async () => {
      const { admin, chapterId } = await createTestChapter(server);

      const { body } = await postEvent(admin, chapterId, { startsAt }).expect(422);

      assert.equal(body.error.fields.startsAt, 'Choose a date and time.');
    });
  }

  it('returns the first event for a repeated clientId', async () => {
    const clientId = randomUUID();
    const { admin, chapterId, eventId } = await createChapterWithEvent({ clientId });

    const { body } = await postEvent(admin, chapterId, { clientId }).expect(200);

    assert.equal(body.id, eventId);
  });
});

describe('GET /chapters/:id/events', () => {
  it('lists running and upcoming events earliest first, then past events latest first', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    for (const offsetHours of [-48, 48, -0.5, -24, 24]) {
      await createTestEvent(admin, chapterId, { ...buildEventInput(offsetHours), title: String(offsetHours) });
    }

    const events = await listAllItems(admin, `/chapters/${chapterId}/events`, { limit: 1 });

    assert.deepEqual(
      events.map((event) => event.title),
      ['-0.5', '24', '48', '-24', '-48'],
    );
  });

  it('does not repeat an event that ends between two pages', async () => {
    const endsAt = new Date(server.clock.getDate().getTime() + MINUTE_MS);
    const { admin, chapterId } = await createChapterWithEvent({ ...buildEventInput(-1), endsAt });
    const laterEvent = await createTestEvent(admin, chapterId);
    const { body: firstPage } = await admin.client.get(`/chapters/${chapterId}/events?limit=1`);

    server.clock.advanceTime(2 * MINUTE_MS);

    assert.deepEqual(await listAllItems(admin, `/chapters/${chapterId}/events`, { cursor: firstPage.nextCursor }), [
      laterEvent,
    ]);
  });
});

describe('PUT /events/:id', () => {
  it('changes only the fields that are sent', async () => {
    const { admin, eventId } = await createChapterWithEvent({ location: 'Gate 2', notes: 'Boots' });

    const { body } = await admin.client
      .put(`/events/${eventId}`)
      .send({ ...buildEventInput(), title: 'Pour', notes: null });

    assertFields(body, { title: 'Pour', location: 'Gate 2', notes: '' });
  });
});

describe('DELETE /events/:id', () => {
  it('deletes an event that has answers', async () => {
    const { admin, member, eventId } = await createChapterWithEvent();
    await putRsvp(member, eventId, 'going');

    await admin.client.delete(`/events/${eventId}`).expect(204);

    assert.equal((await member.client.get(`/events/${eventId}`)).status, 404);
  });
});

describe('RSVPs', () => {
  it('replaces the previous answer', async () => {
    const { member, eventId } = await createChapterWithEvent();
    await putRsvp(member, eventId, 'going');

    const { body } = await putRsvp(member, eventId, 'maybe');

    assertFields(body, { answer: 'maybe', rsvpCounts: { going: 0, maybe: 1, no: 0 } });
  });

  it('returns 422 for an unknown answer', async () => {
    const { member, eventId } = await createChapterWithEvent();

    assert.equal((await putRsvp(member, eventId, 'yes')).status, 422);
  });

  it('lists who answered what, with "going" first', async () => {
    const { admin, member, eventId } = await createChapterWithEvent();
    await putRsvp(admin, eventId, 'no');
    await putRsvp(member, eventId, 'going');

    const rsvps = await listAllItems(member, `/events/${eventId}/rsvps`, { limit: 1 });

    assert.deepEqual(
      rsvps.map(({ userId, answer }) => ({ userId, answer })),
      [
        { userId: member.id, answer: 'going' },
        { userId: admin.id, answer: 'no' },
      ],
    );
  });

  it('drops the answer of a removed member', async () => {
    const { admin, member, chapterId, eventId } = await createChapterWithEvent();
    await putRsvp(member, eventId, 'going');

    await Promise.all([putRsvp(member, eventId, 'maybe'), deleteMember(admin, chapterId, member).expect(204)]);

    assert.deepEqual(await listAllItems(admin, `/events/${eventId}/rsvps`), []);
  });
});

describe('GET /events/:id/calendar.ics', () => {
  it('gives the times in UTC', async () => {
    const { member, eventId } = await createChapterWithEvent({
      startsAt: '2040-05-01T10:00:00-07:00',
      endsAt: '2040-05-01T12:00:00-07:00',
    });

    const { text } = await member.client
      .get(`/events/${eventId}/calendar.ics`)
      .expect('Content-Type', /text\/calendar/);

    assert.match(text, /DTSTART:20400501T170000Z\r\nDTEND:20400501T190000Z/);
  });

  it('escapes the notes', async () => {
    const { member, eventId } = await createChapterWithEvent({ notes: 'Boots,\vvest;\nEND:VEVENT' });

    const { text } = await member.client.get(`/events/${eventId}/calendar.ics`);

    assert.ok(text.includes(String.raw`DESCRIPTION:Boots\, vest\;\nEND:VEVENT`));
  });

  it('increases SEQUENCE after an edit', async () => {
    const { admin, eventId } = await createChapterWithEvent();
    await admin.client.put(`/events/${eventId}`).send(buildEventInput(48));

    const { text } = await admin.client.get(`/events/${eventId}/calendar.ics`);

    assert.match(text, /SEQUENCE:1\r\n/);
  });
});
