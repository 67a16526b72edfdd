import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ChapterFile } from '@tiebeam/contracts';
import { useSyncExternalStore } from 'react';
import { deleteChapterFile, fetchChapterFilePage } from '../lib/api/chapters';
import {
  createChapterUploader,
  type ChapterUpload,
  type ChapterUploader,
  type UploadTarget,
} from '../lib/chapterUploader';
import { pickDocument } from '../lib/documentPicker';
import { chapterKeys } from '../lib/queryKeys/chapters';
import type { Session } from '../lib/session';
import { useAdapters } from '../state/AdaptersContext';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { useChapterMutation } from './useChapterMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

// An uploader outlives the screen that first uses it, and ends with its session.
const uploadersBySession = new WeakMap<Session, ChapterUploader>();

export function useChapterFiles(chapterId: string): PagedQuery<ChapterFile> {
  const { api } = useSession();
  return usePagedQuery(chapterKeys.getFilesKey(chapterId), (cursor) => fetchChapterFilePage(api, chapterId, cursor), {
    // A cached list can present a superseded drawing as the newest.
    staleTime: 0,
  });
}

export function useDeleteChapterFile(chapterId: string): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  return useChapterMutation(chapterKeys.getFilesKey(chapterId), (fileId) => deleteChapterFile(api, fileId));
}

export function useChapterUploader(): ChapterUploader {
  const session = useSession();
  const { fileStorage } = useAdapters();
  const uploader = uploadersBySession.get(session) ?? createChapterUploader(session, fileStorage);
  uploadersBySession.set(session, uploader);
  return uploader;
}

export function useChapterUploads(chapterId: string): ChapterUpload[] {
  const { subscribe, getUploads } = useChapterUploader();
  return useSyncExternalStore(subscribe, getUploads).filter((upload) => upload.chapterId === chapterId);
}

/** Opens the system's file picker and starts the upload of the chosen file. */
export function usePickChapterFile(): UseMutationResult<void, Error, UploadTarget> {
  const { fileStorage } = useAdapters();
  const { showError } = useOverlay();
  const uploader = useChapterUploader();
  return useMutation({
    async mutationFn(target) {
      const document = await pickDocument(fileStorage);
      if (document) await uploader.startUpload(document, target);
    },
    onError: showError,
  });
}
