import type { QueryClient } from '@tanstack/react-query';
import type { Account, Project, ProjectDetail, UserSummary } from '@tiebeam/contracts';
import { findListedItem } from './listedItems';
import { peopleKeys } from './queryKeys/people';
import { portfolioKeys } from './queryKeys/portfolio';

function findCachedUser(queryClient: QueryClient, userId: string): UserSummary | undefined {
  const ownProfile = queryClient.getQueryData<Account>(portfolioKeys.account)?.profile;
  return ownProfile?.userId === userId ? ownProfile : queryClient.getQueryData(peopleKeys.getProfileKey(userId));
}

/** Builds a project from a cached portfolio, which has neither its team nor the dimensions of its photos. */
export function findListedProject(queryClient: QueryClient, projectId: string): ProjectDetail | undefined {
  const project = findListedItem<Project>(queryClient, portfolioKeys.projectLists, projectId);
  if (!project) return undefined;
  const owner = findCachedUser(queryClient, project.ownerId);
  return owner && { ...project, owner, photos: [], contributors: [] };
}
