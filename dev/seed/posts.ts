import { HOUR_MS, MINUTE_MS } from '../../apps/api/src/lib/time';
import { createPost, likePost } from '../../apps/api/src/services/posts';
import type { ServerContext } from '../../apps/api/src/types/context';
import { seedPhotos, type DemoPhoto } from './media';
import type { DemoName, DemoUsers } from './people';
import type { SeedStep } from './timeline';

type DemoPost = {
  author: DemoName;
  ageHours: number;
  text: string;
  photos?: DemoPhoto[];
  linksFirstProject?: boolean;
  isChapterPost?: boolean;
  likedBy: DemoName[];
};

const LIKE_INTERVAL_MS = 20 * MINUTE_MS;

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
    isChapterPost: true,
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
    isChapterPost: true,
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

export function buildPostSteps(users: DemoUsers, chapterId: string): SeedStep[] {
  return DEMO_POSTS.flatMap(({ author, ageHours, text, photos = [], linksFirstProject, isChapterPost, likedBy }) => {
    const { userId, projectIds } = users[author];
    const ageMs = ageHours * HOUR_MS;
    let postId: string;

    async function publishPost(context: ServerContext): Promise<void> {
      const { post } = await createPost(context, userId, {
        text,
        photoKeys: await seedPhotos(context, userId, photos),
        projectId: linksFirstProject ? projectIds[0] : null,
        chapterId: isChapterPost ? chapterId : null,
      });
      postId = post.id;
    }

    const likeSteps = likedBy.map((name, index): SeedStep => ({
      ageMs: ageMs - (index + 1) * LIKE_INTERVAL_MS,
      run: (context) => likePost(context, users[name].userId, postId),
    }));
    return [{ ageMs, run: publishPost }, ...likeSteps];
  });
}
