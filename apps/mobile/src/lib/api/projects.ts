import { LIMITS, type Page, type Project, type ProjectDetail, type ProjectInput } from '@tiebeam/contracts';
import type { HttpClient } from './client';

export async function fetchProjectPage(
  api: HttpClient,
  ownerId: string,
  cursor: string | null,
  limit?: number,
): Promise<Page<Project>> {
  return (await api.get<Page<Project>>(`/profiles/${ownerId}/projects`, { params: { cursor, limit } })).data;
}

export async function fetchAllProjects(api: HttpClient, ownerId: string): Promise<Project[]> {
  const projects: Project[] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchProjectPage(api, ownerId, cursor, LIMITS.maxPageSize);
    projects.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return projects;
}

export async function fetchProject(api: HttpClient, projectId: string): Promise<ProjectDetail> {
  return (await api.get<ProjectDetail>(`/projects/${projectId}`)).data;
}

export async function updateProject(api: HttpClient, projectId: string, input: ProjectInput): Promise<ProjectDetail> {
  return (await api.put<ProjectDetail>(`/projects/${projectId}`, input)).data;
}

export async function createProject(api: HttpClient, input: ProjectInput): Promise<ProjectDetail> {
  const { status, data: project } = await api.post<ProjectDetail>('/projects', input);
  // 200 means that an earlier attempt was stored and its response lost. The draft may have changed since.
  return status === 200 ? updateProject(api, project.id, input) : project;
}

export async function deleteProject(api: HttpClient, projectId: string): Promise<void> {
  await api.delete(`/projects/${projectId}`);
}

export async function saveProjectOrder(api: HttpClient, projectIds: string[]): Promise<void> {
  await api.put('/projects/order', { projectIds });
}
