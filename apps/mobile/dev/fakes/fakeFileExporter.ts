import type { FileExporter } from '../../src/services/fileExporter';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FakeFileExporter extends FileExporter {
  sharedFiles: SharedFile[];
  setStorageFull: (isFull: boolean) => void;
}

export function createFakeFileExporter(onShare?: (file: SharedFile) => void): FakeFileExporter {
  const sharedFiles: SharedFile[] = [];
  let isStorageFull = false;

  return {
    sharedFiles,
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
    createFile(fileName, mimeType) {
      const file = { fileName, mimeType, text: '' };
      return {
        appendText(text) {
          if (isStorageFull) throw new Error(`No space left on device for ${fileName}`);
          file.text += text;
        },
        shareFile() {
          sharedFiles.push(file);
          onShare?.(file);
          return Promise.resolve();
        },
        deleteFile() {
          file.text = '';
        },
      };
    },
  };
}
