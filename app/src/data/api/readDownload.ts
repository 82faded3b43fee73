import type { AxiosResponse } from 'axios';
import type { DownloadedFile } from '../../domain/api';
import { readBlob } from './readBlob';

const DEFAULT_FILE_NAME = 'kwian';

function parseFileName(contentDisposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(contentDisposition)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  const plain = /filename="?([^";]+)/i.exec(contentDisposition)?.[1];
  return plain ?? DEFAULT_FILE_NAME;
}

export async function readDownload({
  data,
  headers,
}: AxiosResponse<Blob>): Promise<DownloadedFile> {
  const dataUri = await readBlob(data, 'readAsDataURL');
  return {
    name: parseFileName(String(headers['content-disposition'])),
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    base64: dataUri.slice(dataUri.indexOf(',') + 1),
  };
}
