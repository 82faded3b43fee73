export interface SharedFile {
  name: string;
  mimeType: string;
  base64: string;
}

export interface Sharing {
  shareText(title: string, text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
