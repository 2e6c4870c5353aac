import type { SharedFile } from './fakeFileExporter';

/** Stands in for the share sheet in the browser preview. */
export function downloadInBrowser({ fileName, mimeType, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
