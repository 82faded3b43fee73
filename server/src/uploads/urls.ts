import { fillPath } from '@kwian/core/contract/route';
import { uploadRoutes } from '@kwian/core/contract/uploads';
import { posix } from 'node:path';

export const urlOfUpload = (id: string): string =>
  fillPath(uploadRoutes.read, { id });

export const idOfUpload = (url: string): string => posix.basename(url);
