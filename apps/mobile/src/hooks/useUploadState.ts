import { useSyncExternalStore } from 'react';
import type { UploadState } from '../lib/photoUploader';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';

export function useUploadState(photo: DraftPhoto): UploadState | undefined {
  const { photoUploader } = useSession();
  return useSyncExternalStore(photoUploader.subscribe, () => photoUploader.getUploadState(photo));
}
