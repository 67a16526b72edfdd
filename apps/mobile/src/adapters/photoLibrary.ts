import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PhotoLibrary } from '../types/adapters';

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
    if (!granted) return 'permissionDenied';
    await Asset.create(uri);
    return 'saved';
  },
};
