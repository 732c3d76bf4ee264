import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** The system share sheet. */
export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  /** @param {{fileName: string, content: string, mimeType: string}} file */
  async shareFile({ fileName, content, mimeType }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  /** Shared files outlive `shareFile`, because the receiving app may read them later. */
  deleteFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
