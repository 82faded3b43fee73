import type { SharedFile, Sharing } from '@kwian/app/src/domain/sharing';
import { handset } from '../handset';

function download({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

/** A download takes the place of the share sheet. */
export const browserSharing: Sharing = {
  shareText(title, text) {
    handset.setState(({ sharedTexts }) => ({
      sharedTexts: [...sharedTexts, { title, text }],
    }));
    return download({ name: `${title}.txt`, mimeType: 'text/plain', text });
  },
  shareFile(file) {
    handset.setState(({ sharedFiles }) => ({
      sharedFiles: [...sharedFiles, file],
    }));
    return download(file);
  },
};
