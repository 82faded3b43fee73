export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  shareText(title: string, text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
