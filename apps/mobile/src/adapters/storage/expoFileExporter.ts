import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../../services/fileExporter';

/** A shared file is left for the system to clear from the cache: Android's receiver reads it after the sheet closes. */
export function createExpoFileExporter(): FileExporter {
  return {
    createFile(fileName, mimeType) {
      const file = new File(Paths.cache, 'exports', fileName);
      file.create({ intermediates: true, overwrite: true });
      return {
        appendText: (text) => file.write(text, { append: true }),
        shareFile: () => shareAsync(file.uri, { mimeType, dialogTitle: fileName }),
        deleteFile: () => file.delete(),
      };
    },
  };
}
