import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { FileError } from '../../core/files/FileError';
import type { ExternalFile, FilePicker } from '../../core/files/FilePlatform';

const MAX_PHOTO_COUNT = 10;

function toExternalFiles({ assets }: ImagePickerResult): ExternalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'Photo',
    mediaType: mimeType ?? 'image/jpeg',
  }));
}

export function createFilePicker(): FilePicker {
  return {
    async pickFiles(options) {
      const { assets } = await getDocumentAsync({ multiple: !options?.isSingleSelection });
      return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mediaType: mimeType }));
    },
    // The system's photo picker needs no permission.
    pickPhotos: async () =>
      toExternalFiles(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: MAX_PHOTO_COUNT,
        }),
      ),
    async takePhoto() {
      if (!(await requestCameraPermissionsAsync()).granted) throw new FileError('camera_denied');
      const files = toExternalFiles(await launchCameraAsync({ mediaTypes: 'images' }));
      // Android names a new photo with a UUID.
      return files.map((file) => ({ ...file, name: 'Photo' }));
    },
  };
}
