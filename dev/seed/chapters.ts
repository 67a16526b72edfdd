import type { RsvpAnswer } from '@tiebeam/contracts';
import { DAY_MS, HOUR_MS } from '../../apps/api/src/lib/time';
import { createChapterFile } from '../../apps/api/src/services/chapterFiles';
import { acceptInvitation, inviteMember } from '../../apps/api/src/services/chapterMembers';
import { createChapter } from '../../apps/api/src/services/chapters';
import { createEvent, saveRsvp } from '../../apps/api/src/services/events';
import type { ServerContext } from '../../apps/api/src/types/context';
import { renderDrawingPdf } from './drawingPdf';
import { seedMedia } from './media';
import { DEMO_PEOPLE, type DemoUsers } from './people';

type DemoEvent = {
  title: string;
  location: string;
  notes: string;
  dayOffset: number;
  startHour: number;
  answers: [keyof DemoUsers, RsvpAnswer][];
};

const EVENT_DURATION_MS = 2 * HOUR_MS;

const DEMO_FILES = [
  { title: 'CLT erection sequence', revisionCount: 1 },
  { title: 'Glulam connection details', revisionCount: 1 },
  { title: 'S-201 Frame elevation', revisionCount: 3 },
];

const DEMO_EVENTS: DemoEvent[] = [
  {
    title: 'Glulam plant tour',
    location: 'Eugene',
    notes: 'From lamstock grading to the CNC line.',
    dayOffset: -20,
    startHour: 13,
    answers: [
      ['maya', 'going'],
      ['rosa', 'going'],
    ],
  },
  {
    title: 'Alder Creek walk-through',
    location: 'Hood River',
    notes: 'Meet at the site office. Bring boots, a hard hat and a vest.',
    dayOffset: 8,
    startHour: 10,
    answers: [
      ['maya', 'going'],
      ['tomas', 'going'],
      ['rosa', 'going'],
      ['priya', 'maybe'],
    ],
  },
  {
    title: 'Fire ratings for exposed CLT',
    location: 'Okafor Studio',
    notes: 'Priya presents char calculations and the tested connections from Burnside Timber Tower.',
    dayOffset: 26,
    startHour: 17,
    answers: [
      ['priya', 'going'],
      ['tomas', 'going'],
      ['rosa', 'no'],
    ],
  },
];

async function seedFiles(context: ServerContext, adminId: string, chapterId: string): Promise<void> {
  for (const { title, revisionCount } of DEMO_FILES) {
    const name = `${title}.pdf`;
    let previousRevisionId: string | undefined;
    for (let revision = 1; revision <= revisionCount; revision++) {
      const content = renderDrawingPdf(title, `Revision ${revision}. Sample drawing, not for construction.`);
      const storageKey = await seedMedia(context, adminId, content, 'file', name);
      const { file } = await createChapterFile(context, adminId, chapterId, { name, storageKey, previousRevisionId });
      previousRevisionId = file.id;
    }
  }
}

async function seedEvents(context: ServerContext, users: DemoUsers, chapterId: string): Promise<void> {
  for (const { dayOffset, startHour, answers, ...fields } of DEMO_EVENTS) {
    const startTimeMs = new Date(context.clock.getDate().getTime() + dayOffset * DAY_MS).setHours(startHour, 0, 0, 0);
    const { event } = await createEvent(context, users.maya.userId, chapterId, {
      ...fields,
      startsAt: new Date(startTimeMs).toISOString(),
      endsAt: new Date(startTimeMs + EVENT_DURATION_MS).toISOString(),
    });
    for (const [name, answer] of answers) await saveRsvp(context.pool, users[name].userId, event.id, answer);
  }
}

async function seedTimberGroup(context: ServerContext, users: DemoUsers): Promise<void> {
  const adminId = users.maya.userId;
  const { chapter } = await createChapter(context, adminId, {
    name: 'Northwest Timber Group',
    description: 'Mass-timber designers and builders',
  });
  for (const name of ['tomas', 'rosa', 'priya'] as const) {
    await inviteMember(context, adminId, chapter.id, DEMO_PEOPLE[name].profile.handle);
    await acceptInvitation(context, users[name].userId, chapter.id);
  }
  await seedFiles(context, adminId, chapter.id);
  await seedEvents(context, users, chapter.id);
}

export async function seedChapters(context: ServerContext, users: DemoUsers): Promise<void> {
  await seedTimberGroup(context, users);

  const { chapter } = await createChapter(context, users.sam.userId, {
    name: 'Oregon Historic Masonry',
    description: 'Seismic retrofits, lime mortars and site visits to old brick buildings',
  });
  await inviteMember(context, users.sam.userId, chapter.id, DEMO_PEOPLE.maya.profile.handle);
}
