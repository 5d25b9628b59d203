import type { ShareSheet } from '@/services/shareSheet';

function downloadFile(name: string, content: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.download = name;
  link.click();
}

/** A desktop browser has no share sheet, so the preview downloads what a phone would share. */
export const browserShareSheet: ShareSheet = {
  shareText: async (title, text) => downloadFile(`${title}.txt`, text, 'text/plain'),
  shareFile: async (_title, file) => downloadFile(file.name, file.content, file.mimeType),
};
