import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { FileService } from '../services/files';

/** On Android, react-native-share's FileProvider serves no private directory except the cache. */
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const fileService: FileService = {
  // The file stays in the cache: on Android the receiving app reads it after `open` has resolved.
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },

  async pickFile(maxSizeBytes) {
    // No MIME filter: mail and cloud apps often label JSON as text/plain or application/octet-stream.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!file) return { status: 'cancelled' };
    try {
      if (file.size > maxSizeBytes) return { status: 'tooLarge' };
      return { status: 'picked', bytes: await file.bytes() };
    } finally {
      // iOS returns a temporary copy. Android returns the user's own document, which must stay.
      if (Platform.OS === 'ios') file.delete();
    }
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
