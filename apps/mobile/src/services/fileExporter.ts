export interface ExportFile {
  appendText: (text: string) => void;
  /** Opens the system share sheet, and resolves when it closes. */
  shareFile: () => Promise<void>;
  deleteFile: () => void;
}

export interface FileExporter {
  /** Creates an empty temporary file, which replaces an earlier one with the same `fileName`. */
  createFile: (fileName: string, mimeType: string) => ExportFile;
}
