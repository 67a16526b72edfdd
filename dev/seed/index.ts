import type { ServerContext } from '../../apps/api/src/types/context';
import { seedChapters } from './chapters';
import { seedChats } from './chats';
import { seedConnections } from './connections';
import { seedPortfolios } from './portfolios';
import { seedPosts } from './posts';
import { seedProjectTeams } from './projectTeams';

/** Fills a database that has no users, through the same services as the API's routes. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  const { rowCount } = await context.pool.query('SELECT FROM users LIMIT 1');
  if (rowCount !== 0) return;

  const users = await seedPortfolios(context);
  await seedConnections(context, users);
  await seedChapters(context, users);
  await seedPosts(context, users);
  await seedProjectTeams(context, users);
  await seedChats(context, users);
}
