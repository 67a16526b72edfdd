import type { RsvpAnswer } from '@tiebeam/contracts';
import { DAY_MS, HOUR_MS } from '../../apps/api/src/lib/time';
import { createChapterFile } from '../../apps/api/src/services/chapterFiles';
import { acceptInvitation, inviteMember } from '../../apps/api/src/services/chapterMembers';
import { createChapter } from '../../apps/api/src/services/chapters';
import { createEvent, saveRsvp } from '../../apps/api/src/services/events';
import type { ServerContext } from '../../apps/api/src/types/context';
import { renderDrawingPdf } from './drawingPdf';
import { seedMedia } from './media';
import { DEMO_PEOPLE, type DemoName, type DemoUsers } from './people';
import { backdateContext, type SeedStep } from './timeline';

type DemoEvent = {
  title: string;
  location: string;
  notes: string;
  /** The time since the event was announced. */
  ageDays: number;
  /** The day of the event, relative to today. */
  dayOffset: number;
  startHour: number;
  answers: [DemoName, RsvpAnswer][];
};

const TIMBER_CHAPTER_AGE_MS = 100 * DAY_MS;
const INVITATION_AGE_MS = 20 * HOUR_MS;
const EVENT_DURATION_MS = 2 * HOUR_MS;

const DEMO_FILES = [
  { title: 'CLT erection sequence', revisionAgesDays: [62] },
  { title: 'Glulam connection details', revisionAgesDays: [19] },
  { title: 'S-201 Frame elevation', revisionAgesDays: [48, 15, 3] },
];

const DEMO_EVENTS: DemoEvent[] = [
  {
    title: 'Glulam plant tour',
    location: 'Eugene',
    notes: 'From lamstock grading to the CNC line.',
    ageDays: 41,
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
    ageDays: 6,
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
    ageDays: 2,
    dayOffset: 26,
    startHour: 17,
    answers: [
      ['priya', 'going'],
      ['tomas', 'going'],
      ['rosa', 'no'],
    ],
  },
];

function buildFileSteps(adminId: string, chapterId: string): SeedStep[] {
  return DEMO_FILES.flatMap(({ title, revisionAgesDays }) => {
    const name = `${title}.pdf`;
    let previousRevisionId: string | undefined;

    async function uploadRevision(context: ServerContext, revision: number): Promise<void> {
      const content = renderDrawingPdf(title, `Revision ${revision}. Sample drawing, not for construction.`);
      const storageKey = await seedMedia(context, adminId, content, 'file', name);
      const { file } = await createChapterFile(context, adminId, chapterId, { name, storageKey, previousRevisionId });
      previousRevisionId = file.id;
    }

    return revisionAgesDays.map((ageDays, index): SeedStep => ({
      ageMs: ageDays * DAY_MS,
      run: (context) => uploadRevision(context, index + 1),
    }));
  });
}

async function seedEvent(
  context: ServerContext,
  users: DemoUsers,
  chapterId: string,
  demoEvent: DemoEvent,
): Promise<void> {
  const { title, location, notes, dayOffset, startHour, answers } = demoEvent;
  const startTimeMs = new Date(Date.now() + dayOffset * DAY_MS).setHours(startHour, 0, 0, 0);
  const { event } = await createEvent(context, users.maya.userId, chapterId, {
    title,
    location,
    notes,
    startsAt: new Date(startTimeMs).toISOString(),
    endsAt: new Date(startTimeMs + EVENT_DURATION_MS).toISOString(),
  });
  for (const [name, answer] of answers) await saveRsvp(context.pool, users[name].userId, event.id, answer);
}

async function seedPendingInvitation(context: ServerContext, users: DemoUsers): Promise<void> {
  const { chapter } = await createChapter(context, users.sam.userId, {
    name: 'Oregon Historic Masonry',
    description: 'Seismic retrofits, lime mortars and site visits to old brick buildings',
  });
  await inviteMember(context, users.sam.userId, chapter.id, DEMO_PEOPLE.maya.profile.handle);
}

/** Creates the Chapter that holds the demo files, events and Chapter posts, and returns its id. */
export async function seedTimberChapter(context: ServerContext, users: DemoUsers): Promise<string> {
  const creationContext = backdateContext(context, TIMBER_CHAPTER_AGE_MS);
  const adminId = users.maya.userId;
  const { chapter } = await createChapter(creationContext, adminId, {
    name: 'Northwest Timber Group',
    description: 'Mass-timber designers and builders',
  });
  for (const name of ['tomas', 'rosa', 'priya'] as const) {
    await inviteMember(creationContext, adminId, chapter.id, DEMO_PEOPLE[name].profile.handle);
    await acceptInvitation(creationContext, users[name].userId, chapter.id);
  }
  return chapter.id;
}

export function buildChapterSteps(users: DemoUsers, chapterId: string): SeedStep[] {
  const eventSteps = DEMO_EVENTS.map((demoEvent): SeedStep => ({
    ageMs: demoEvent.ageDays * DAY_MS,
    run: (context) => seedEvent(context, users, chapterId, demoEvent),
  }));
  return [
    ...buildFileSteps(users.maya.userId, chapterId),
    ...eventSteps,
    { ageMs: INVITATION_AGE_MS, run: (context) => seedPendingInvitation(context, users) },
  ];
}
