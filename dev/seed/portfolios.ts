import { CARD_FIELDS } from '@tiebeam/contracts';
import { upsertUser } from '../../apps/api/src/db/users';
import { DAY_MS } from '../../apps/api/src/lib/time';
import { saveCard } from '../../apps/api/src/services/cards';
import { saveProfile } from '../../apps/api/src/services/profiles';
import { createProject } from '../../apps/api/src/services/projects';
import type { ServerContext } from '../../apps/api/src/types/context';
import { renderLogo } from './illustrations';
import { seedMedia, seedPhotos } from './media';
import { DEMO_PEOPLE, type DemoPerson, type DemoUsers } from './people';
import { backdateContext } from './timeline';

/** Saves the person's profile, card and projects, and returns the ids of the projects. */
async function seedPortfolio(context: ServerContext, userId: string, person: DemoPerson): Promise<string[]> {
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
    const photoKeys = await seedPhotos(context, userId, [{ scene }, { scene, isCloseUp: true }]);
    const { project } = await createProject(context, userId, { ...fields, photoKeys });
    projectIds.push(project.id);
  }
  return projectIds;
}

export async function seedPortfolios(context: ServerContext): Promise<DemoUsers> {
  const users: Record<string, { userId: string; projectIds: string[] }> = {};
  for (const [name, person] of Object.entries(DEMO_PEOPLE)) {
    const signUpContext = backdateContext(context, person.accountAgeDays * DAY_MS);
    const userId = await upsertUser(context.pool, person.email, signUpContext.clock.getDate());
    users[name] = { userId, projectIds: await seedPortfolio(signUpContext, userId, person) };
  }
  return users as DemoUsers;
}
