import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** @type {import('../types/device').Files} */
export const files = {
  async pickFile() {
    // A copy in the cache would outlive the import, with its passwords.
    const { canceled, assets } = await getDocumentAsync({
      copyToCacheDirectory: false,
    });
    if (canceled) {
      return null;
    }
    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    return { name, size: size ?? file.size, readText: () => file.text() };
  },

  async shareJsonFile(fileName, text) {
    // The receiving app may read the file after shareAsync resolves, so each
    // export is deleted only by the next one.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) {
      directory.delete();
    }
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
