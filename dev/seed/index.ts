import { markActivitiesRead } from '../../apps/api/src/db/activities';
import { updateLastActiveAt } from '../../apps/api/src/db/socketConnections';
import { DAY_MS, MINUTE_MS } from '../../apps/api/src/lib/time';
import type { ServerContext } from '../../apps/api/src/types/context';
import { buildChapterSteps, seedTimberChapter } from './chapters';
import { seedChats } from './chats';
import { buildConnectionSteps } from './connections';
import { DEMO_NAMES, DEMO_PEOPLE, type DemoUsers } from './people';
import { seedPortfolios } from './portfolios';
import { buildPostSteps } from './posts';
import { buildProjectTeamSteps } from './projectTeams';
import { runSeedSteps, type SeedStep } from './timeline';

const UNREAD_ACTIVITY_AGE_MS = DAY_MS;

function buildLastUseSteps(users: DemoUsers): SeedStep[] {
  return DEMO_NAMES.flatMap((name): SeedStep[] => [
    { ageMs: UNREAD_ACTIVITY_AGE_MS, run: ({ pool }) => markActivitiesRead(pool, users[name].userId) },
    {
      ageMs: DEMO_PEOPLE[name].idleMinutes * MINUTE_MS,
      run: ({ pool, clock }) => updateLastActiveAt(pool, [users[name].userId], clock.getDate()),
    },
  ]);
}

/** Fills a database that has no users with some months of history, through the same services as the API's routes. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  const { rowCount } = await context.pool.query('SELECT FROM users LIMIT 1');
  if (rowCount !== 0) return;

  const users = await seedPortfolios(context);
  const timberChapterId = await seedTimberChapter(context, users);
  await runSeedSteps(context, [
    ...buildConnectionSteps(users),
    ...buildChapterSteps(users, timberChapterId),
    ...buildPostSteps(users, timberChapterId),
    ...buildProjectTeamSteps(users),
    ...buildLastUseSteps(users),
  ]);
  await seedChats(context, users);
}
