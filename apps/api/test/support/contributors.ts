import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import { createTestProject } from './projects';
import { createTestUser, type TestUser } from './users';

type TeamOptions = { ownerFields?: object; memberFields?: object; role?: string };

export type TestTeam = Awaited<ReturnType<typeof createPendingTeam>>;

export function postContributor(owner: TestUser, projectId: string, userId: string, role = 'Structural engineer') {
  return owner.client.post(`/projects/${projectId}/contributors`).send({ userId, role });
}

/** Creates the project "Harbour Bridge" with a pending request to the member "Tomas Lindqvist". */
export async function createPendingTeam(server: ServerInstance, { ownerFields, memberFields, role }: TeamOptions = {}) {
  const owner = await createTestUser(server, ownerFields);
  const member = await createTestUser(server, { displayName: 'Tomas Lindqvist', ...memberFields });
  const project = await createTestProject(owner, { title: 'Harbour Bridge' });
  const { body: contributor } = await postContributor(owner, project.id, member.id, role).expect(201);
  return { owner, member, project, contributor };
}

export async function createConfirmedTeam(server: ServerInstance, options?: TeamOptions) {
  const team = await createPendingTeam(server, options);
  await team.member.client.post(`/contributors/${team.contributor.id}/confirm`).expect(200);
  return team;
}
