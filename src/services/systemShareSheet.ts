import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './shareSheet';

export const systemShareSheet: ShareSheet = {
  async shareText(title, text) {
    await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  },

  // React Native's Share sends no files on Android.
  async shareFile(title, { name, content, mimeType, uniformTypeId }) {
    // The receiving app may read the file after the sheet closes, so the system evicts it.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { dialogTitle: title, mimeType, UTI: uniformTypeId });
  },
};
