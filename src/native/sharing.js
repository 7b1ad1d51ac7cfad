import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nanoid } from 'nanoid';
import { Platform } from 'react-native';

import {
  createParentDirectory,
  deleteIfPresent,
  SHARING_DIRECTORY_NAME,
} from './files';

export const sharing = {
  /**
   * Shares a copy of `uri` named `fileName`, so the caller may delete `uri`
   * afterwards. It also resolves when the user cancels the share sheet.
   */
  async shareFile({ uri, fileName, mimeType }) {
    // An Android recipient keeps its access to a path, so no later file reuses one.
    const copy = new File(
      Paths.cache,
      SHARING_DIRECTORY_NAME,
      nanoid(),
      fileName,
    );
    createParentDirectory(copy);
    try {
      await new File(uri).copy(copy);
      await shareAsync(copy.uri, { mimeType });
    } catch (error) {
      deleteIfPresent(copy.parentDirectory);
      throw error;
    }
    // An Android app may read the copy after the sheet has closed, so there it
    // stays until the cache is cleared at the next launch.
    if (Platform.OS === 'ios') {
      deleteIfPresent(copy.parentDirectory);
    }
  },
};
