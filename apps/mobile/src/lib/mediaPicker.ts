import { LIMITS } from '@tiebeam/contracts';
import * as ImagePicker from 'expo-image-picker';
import { explainDeniedPermission } from './dialogs';

export type MediaSource = 'camera' | 'library';

async function launchCamera(options: ImagePicker.ImagePickerOptions): Promise<ImagePicker.ImagePickerAsset[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    explainDeniedPermission(
      'Camera access is off',
      'To take photos and videos, allow Tiebeam to use the camera in Settings.',
    );
    return [];
  }
  return (await ImagePicker.launchCameraAsync(options)).assets ?? [];
}

/** Returns no assets when the user cancels or denies the camera. The system's library picker needs no permission. */
async function pickMedia(
  source: MediaSource,
  options: ImagePicker.ImagePickerOptions,
): Promise<ImagePicker.ImagePickerAsset[]> {
  if (source === 'camera') return launchCamera(options);
  return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
}

/** `maxCount` must be positive, because the picker treats a `selectionLimit` of 0 as unlimited. */
export function pickPhotos(source: MediaSource, maxCount: number): Promise<ImagePicker.ImagePickerAsset[]> {
  return pickMedia(source, {
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

/** `maxCount` must be positive, as for `pickPhotos`. */
export function pickPhotosAndVideos(maxCount: number): Promise<ImagePicker.ImagePickerAsset[]> {
  return pickMedia('library', {
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
    // Without a preset, iOS passes HEVC through, which some Android phones cannot play.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
}

export function recordVideo(): Promise<ImagePicker.ImagePickerAsset[]> {
  return pickMedia('camera', {
    mediaTypes: ['videos'],
    videoMaxDuration: LIMITS.videoSeconds,
    // At the default quality, an iOS recording reaches the size limit well before the duration limit.
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
  });
}

/** Returns the result of a pick during which Android destroyed the app. It can be read once. */
export async function recoverPickedMedia(): Promise<ImagePicker.ImagePickerAsset[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
