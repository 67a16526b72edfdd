import { HOUR_MS, subtractMilliseconds } from '../../apps/api/src/lib/time';
import { createPost, likePost } from '../../apps/api/src/services/posts';
import type { ServerContext } from '../../apps/api/src/types/context';
import { renderIllustration, type SceneName } from './illustrations';
import { seedMedia } from './media';
import type { DemoUsers } from './people';

type DemoPost = {
  author: keyof DemoUsers;
  ageHours: number;
  text: string;
  photos?: { scene: SceneName; isCloseUp?: boolean }[];
  linksFirstProject?: boolean;
  chapterName?: string;
  likedBy: (keyof DemoUsers)[];
};

const TIMBER_CHAPTER_NAME = 'Northwest Timber Group';

/** Oldest first, because the feed is ordered by id. */
const DEMO_POSTS: DemoPost[] = [
  {
    author: 'maya',
    ageHours: 230,
    text: 'Okafor Studio turns ten this month. Four buildings that taught us the most, and thanks to everyone who built them with us.',
    photos: [{ scene: 'library' }, { scene: 'tower' }, { scene: 'school' }, { scene: 'house' }],
    likedBy: ['tomas', 'rosa', 'priya', 'mei', 'sam'],
  },
  {
    author: 'sam',
    ageHours: 120,
    text: [
      'Three weeks of raking out cement mortar on the north wall. Someone repointed it in the 1970s with a mix far harder than the brick, and the faces have been spalling ever since.',
      'We sent the original to the lab and matched it: one part lime putty to three of river sand. If you are specifying work on a pre-war wall, pay for the mortar analysis. It costs less than one pallet of reclaimed brick, and we needed six.',
    ].join('\n\n'),
    linksFirstProject: true,
    likedBy: ['maya', 'rosa'],
  },
  {
    author: 'mei',
    ageHours: 74,
    text: 'One year after opening, the classrooms run on daylight for 80% of school hours. The teachers mostly mention the coat hooks.',
    photos: [{ scene: 'school' }, { scene: 'school', isCloseUp: true }],
    linksFirstProject: true,
    likedBy: ['maya', 'priya', 'sam'],
  },
  {
    author: 'priya',
    ageHours: 50,
    text: 'The concealed beam hanger passed its two-hour furnace test. I will bring the report and a charred offcut to our next meeting.',
    chapterName: TIMBER_CHAPTER_NAME,
    likedBy: ['maya', 'tomas'],
  },
  {
    author: 'rosa',
    ageHours: 27,
    text: 'Topped out at Mill Race, nine days ahead of schedule. Does anyone know a drywall crew near Salem with room in March?',
    photos: [{ scene: 'frame' }],
    linksFirstProject: true,
    likedBy: ['tomas', 'sam'],
  },
  {
    author: 'rosa',
    ageHours: 5,
    text: 'Cladding is on. Bring boots for the walk-through.',
    photos: [{ scene: 'house' }],
    chapterName: TIMBER_CHAPTER_NAME,
    likedBy: ['maya', 'priya'],
  },
  {
    author: 'tomas',
    ageHours: 2,
    text: 'Last stay tensioned this morning. The deck sits within 4 mm of the model.',
    photos: [{ scene: 'bridge' }],
    linksFirstProject: true,
    likedBy: ['rosa', 'priya', 'mei', 'sam'],
  },
];

async function getChapterId({ pool }: ServerContext, name: string): Promise<string> {
  const { rows } = await pool.query<{ id: string }>('SELECT id FROM chapters WHERE name = $1', [name]);
  if (!rows[0]) throw new Error(`No seeded Chapter has the name "${name}"`);
  return rows[0].id;
}

async function seedPost(context: ServerContext, users: DemoUsers, demoPost: DemoPost): Promise<void> {
  const { text, photos = [], linksFirstProject, chapterName, likedBy } = demoPost;
  const { userId, projectIds } = users[demoPost.author];

  const photoKeys = await Promise.all(
    photos.map(async ({ scene, isCloseUp }) => seedMedia(context, userId, await renderIllustration(scene, isCloseUp))),
  );
  const { post } = await createPost(context, userId, {
    text,
    photoKeys,
    projectId: linksFirstProject ? projectIds[0] : null,
    chapterId: chapterName ? await getChapterId(context, chapterName) : null,
  });
  for (const name of likedBy) await likePost(context, users[name].userId, post.id);
}

export async function seedPosts(context: ServerContext, users: DemoUsers): Promise<void> {
  for (const demoPost of DEMO_POSTS) {
    const createdAt = subtractMilliseconds(context.clock.getDate(), demoPost.ageHours * HOUR_MS);
    await seedPost({ ...context, clock: { getDate: () => createdAt } }, users, demoPost);
  }
}
