import type { Sharing } from '@kwian/app/src/domain/sharing';
import { handset } from '../handset';

function download(name: string, dataUrl: string): Promise<void> {
  const link = document.createElement('a');
  link.href = dataUrl;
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
    return download(
      `${title}.txt`,
      `data:text/plain,${encodeURIComponent(text)}`,
    );
  },
  shareFile(file) {
    handset.setState(({ sharedFiles }) => ({
      sharedFiles: [...sharedFiles, file],
    }));
    return download(file.name, `data:${file.mimeType};base64,${file.base64}`);
  },
};
