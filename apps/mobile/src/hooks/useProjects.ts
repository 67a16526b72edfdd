import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Profile, Project, ProjectDetail, ProjectInput } from '@tiebeam/contracts';
import {
  createProject,
  deleteProject,
  fetchAllProjects,
  fetchProject,
  fetchProjectPage,
  saveProjectOrder,
  updateProject,
} from '../lib/api/projects';
import { findListedProject } from '../lib/projectCache';
import { portfolioKeys } from '../lib/queryKeys/portfolio';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** Shows the page embedded in `profile` until the list itself has loaded. */
export function useProjectPages({ userId, projects }: Profile): PagedQuery<Project> {
  const { api } = useSession();
  return usePagedQuery(portfolioKeys.getProjectPagesKey(userId), (cursor) => fetchProjectPage(api, userId, cursor), {
    // Placeholder data would disappear when the request fails.
    initialData: { pages: [projects], pageParams: [null] },
    initialDataUpdatedAt: 0,
  });
}

export function useAllOwnProjects(): UseQueryResult<Project[]> {
  const { api, userId } = useSession();
  return useQuery({ queryKey: portfolioKeys.allOwnProjects, queryFn: () => fetchAllProjects(api, userId) });
}

/** Starts from a portfolio's copy of the project, so a listed project opens at once, and offline too. */
export function useProject(projectId: string): UseQueryResult<ProjectDetail> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: portfolioKeys.getProjectKey(projectId),
    queryFn: () => fetchProject(api, projectId),
    initialData: () => findListedProject(queryClient, projectId),
    initialDataUpdatedAt: 0,
  });
}

type ProjectDraft = { fields: Omit<ProjectInput, 'photoKeys'>; photos: DraftPhoto[] };

/** Updates the project with `projectId`, or creates one when it is undefined. */
export function useSaveProject(projectId: string | undefined): UseMutationResult<ProjectDetail, Error, ProjectDraft> {
  const { api, photoUploader, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ fields, photos }) =>
      photoUploader.submitWithPhotos(photos, (photoKeys) =>
        projectId
          ? updateProject(api, projectId, { ...fields, photoKeys })
          : createProject(api, { ...fields, photoKeys }),
      ),
    onSuccess(project) {
      queryClient.setQueryData(portfolioKeys.getProjectKey(project.id), project);
      // Profiles, posts and messages embed projects.
      void queryClient.invalidateQueries();
    },
  });
}

export function useDeleteProject(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (projectId) => deleteProject(api, projectId),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: showError,
  });
}

export function useSaveProjectOrder(): UseMutationResult<void, Error, string[]> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (projectIds) => saveProjectOrder(api, projectIds),
    // After a 409 too, which means that the list on this phone is out of date.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: portfolioKeys.projects });
      void queryClient.invalidateQueries({ queryKey: portfolioKeys.account });
    },
  });
}
