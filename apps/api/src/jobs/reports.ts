import type { ServerContext } from '../types/context';
import type { JobPayloads } from '../types/jobs';

export async function mailReport(_context: ServerContext, _payload: JobPayloads['mailReport']): Promise<void> {
  // STUB(safety)
}
