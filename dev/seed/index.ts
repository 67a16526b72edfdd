import type { ServerContext } from '../../apps/api/src/types/context';
import { seedPortfolios } from './portfolios';

/** Fills a database that has no users, through the same services as the API's routes. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  const { rowCount } = await context.pool.query('SELECT FROM users LIMIT 1');
  if (rowCount !== 0) return;

  await seedPortfolios(context);
}
