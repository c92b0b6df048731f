import { viewDocument } from '@react-native-documents/viewer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FilePlatform } from '../../core/files/FilePlatform';
import { createExternalFileReader, takeTemporaryFile } from './createExternalFileReader';
import { createFilePicker } from './createFilePicker';

export function createFilePlatform(): FilePlatform {
  return {
    filePicker: createFilePicker(),
    externalFiles: createExternalFileReader(),
    filePresenter: {
      shareFile: ({ uri, name, mediaType }) =>
        shareAsync(uri, { mimeType: mediaType, dialogTitle: name }),
      async viewFile({ uri, name, mediaType }) {
        await viewDocument({
          uri,
          mimeType: mediaType,
          headerTitle: name,
          grantPermissions: 'read',
        });
      },
    },
    async printPdf({ html, width, height, margin }) {
      // iOS reads `margins`. Android reads the `@page` rule in `html`.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins });
      return takeTemporaryFile(uri);
    },
  };
}
