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
export async function pickMedia(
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

/** Returns the result of a pick during which Android destroyed the app. It can be read once. */
export async function recoverPickedMedia(): Promise<ImagePicker.ImagePickerAsset[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
