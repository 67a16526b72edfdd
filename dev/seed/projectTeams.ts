import { HOUR_MS } from '../../apps/api/src/lib/time';
import { addContributor, confirmContributor } from '../../apps/api/src/services/contributors';
import type { ServerContext } from '../../apps/api/src/types/context';
import type { DemoName, DemoUsers } from './people';
import type { SeedStep } from './timeline';

type DemoContributor = { owner: DemoName; member: DemoName; role: string; ageHours: number; isPending?: boolean };

/** Each entry belongs to the first project of its owner. */
const DEMO_CONTRIBUTORS: DemoContributor[] = [
  { owner: 'maya', member: 'tomas', role: 'Structural engineer', ageHours: 2200 },
  { owner: 'maya', member: 'rosa', role: 'General contractor', ageHours: 2150 },
  { owner: 'maya', member: 'sam', role: 'Stonework', ageHours: 30, isPending: true },
  { owner: 'rosa', member: 'maya', role: 'Architect of record', ageHours: 1300 },
  { owner: 'rosa', member: 'priya', role: 'Fire engineer', ageHours: 1290 },
  { owner: 'priya', member: 'maya', role: 'Façade consultant', ageHours: 600 },
  { owner: 'mei', member: 'tomas', role: 'Seismic design', ageHours: 400 },
  { owner: 'tomas', member: 'maya', role: 'Bridge architect', ageHours: 1.5, isPending: true },
];

async function seedContributor(
  context: ServerContext,
  users: DemoUsers,
  demoContributor: DemoContributor,
): Promise<void> {
  const { owner, member, role, isPending } = demoContributor;
  const { userId: ownerId, projectIds } = users[owner];
  const { userId } = users[member];
  const contributor = await addContributor(context, ownerId, projectIds[0], { userId, role });
  if (!isPending) await confirmContributor(context, userId, contributor.id);
}

export function buildProjectTeamSteps(users: DemoUsers): SeedStep[] {
  return DEMO_CONTRIBUTORS.map((demoContributor) => ({
    ageMs: demoContributor.ageHours * HOUR_MS,
    run: (context) => seedContributor(context, users, demoContributor),
  }));
}
