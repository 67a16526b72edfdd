import { addContributor, confirmContributor } from '../../apps/api/src/services/contributors';
import type { ServerContext } from '../../apps/api/src/types/context';
import type { DemoUsers } from './people';

type DemoContributor = { owner: keyof DemoUsers; member: keyof DemoUsers; role: string; isPending?: boolean };

/** Each entry belongs to the first project of its owner. */
const DEMO_CONTRIBUTORS: DemoContributor[] = [
  { owner: 'maya', member: 'tomas', role: 'Structural engineer' },
  { owner: 'maya', member: 'rosa', role: 'General contractor' },
  { owner: 'maya', member: 'sam', role: 'Stonework', isPending: true },
  { owner: 'rosa', member: 'maya', role: 'Architect of record' },
  { owner: 'rosa', member: 'priya', role: 'Fire engineer' },
  { owner: 'priya', member: 'maya', role: 'Façade consultant' },
  { owner: 'mei', member: 'tomas', role: 'Seismic design' },
  { owner: 'tomas', member: 'maya', role: 'Bridge architect', isPending: true },
];

export async function seedProjectTeams(context: ServerContext, users: DemoUsers): Promise<void> {
  for (const { owner, member, role, isPending } of DEMO_CONTRIBUTORS) {
    const { userId: ownerId, projectIds } = users[owner];
    const { userId } = users[member];
    const contributor = await addContributor(context, ownerId, projectIds[0], { userId, role });
    if (!isPending) await confirmContributor(context, userId, contributor.id);
  }
}
