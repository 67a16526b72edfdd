import { CARD_FIELDS } from '@tiebeam/contracts';
import { upsertUser } from '../../apps/api/src/db/users';
import { saveCard } from '../../apps/api/src/services/cards';
import { saveProfile } from '../../apps/api/src/services/profiles';
import { createProject } from '../../apps/api/src/services/projects';
import type { ServerContext } from '../../apps/api/src/types/context';
import { renderIllustration, renderLogo } from './illustrations';
import { seedMedia } from './media';
import { DEMO_PEOPLE, type DemoPerson, type DemoUsers } from './people';

async function seedPerson(
  context: ServerContext,
  person: DemoPerson,
): Promise<{ userId: string; projectIds: string[] }> {
  const userId = await upsertUser(context.pool, person.email, context.clock.getDate());
  await saveProfile(context, userId, person.profile);
  await saveCard(context.pool, userId, {
    ...person.card,
    shownFields: [...CARD_FIELDS],
    email: person.email,
    website: 'https://example.com',
    logoKey: await seedMedia(context, userId, await renderLogo(person.card.accentHex)),
  });

  const projectIds = [];
  for (const { scene, ...fields } of person.projects) {
    const photoKeys = [
      await seedMedia(context, userId, await renderIllustration(scene)),
      await seedMedia(context, userId, await renderIllustration(scene, true)),
    ];
    const { project } = await createProject(context, userId, { ...fields, photoKeys });
    projectIds.push(project.id);
  }
  return { userId, projectIds };
}

export async function seedPortfolios(context: ServerContext): Promise<DemoUsers> {
  const entries = Object.entries(DEMO_PEOPLE).map(async ([name, person]) => [name, await seedPerson(context, person)]);
  return Object.fromEntries(await Promise.all(entries)) as DemoUsers;
}
