import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the system share sheet. Both functions also resolve when the user dismisses it. */
export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, content }) {
    // The file stays in the cache directory: on Android the receiver reads it after this resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' });
  },
};
