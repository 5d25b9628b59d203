interface SharedFile {
  name: string;
  content: string;
  mimeType: string;
  /** The type by which iOS selects the apps that can open the file. */
  uniformTypeId: string;
}

/** Each method resolves when the user shares or cancels, and rejects when the sheet cannot open. */
export interface ShareSheet {
  shareText(title: string, text: string): Promise<void>;
  shareFile(title: string, file: SharedFile): Promise<void>;
}
