import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { PhotoLibrary, Sharing, VideoPicker } from '@/services/media-exchange';

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  getPermission: async () => (await getPermissionsAsync(IS_WRITE_ONLY)).status,
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY)).status,
  saveAsset: async (uri) => (await Asset.create(uri)).id,
};

export const videoPicker: VideoPicker = {
  async pickVideo() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['videos'],
      // Any other mode lets iOS transcode HEVC and HDR video.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) return null;
    return { uri, extension: /\.([a-z0-9]+)$/.exec(uri.toLowerCase())?.[1] ?? 'mp4' };
  },
};

export const sharing: Sharing = {
  shareFile: (uri) => shareAsync(uri),
};
