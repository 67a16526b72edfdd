import type { ServerContext } from '../../apps/api/src/types/context';
import type { DemoUsers } from './people';

export async function seedConnections(_context: ServerContext, _users: DemoUsers): Promise<void> {
  // STUB(people)
}
