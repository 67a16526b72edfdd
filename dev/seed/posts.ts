import type { ServerContext } from '../../apps/api/src/types/context';
import type { DemoUsers } from './people';

export async function seedPosts(_context: ServerContext, _users: DemoUsers): Promise<void> {
  // STUB(feed)
}
