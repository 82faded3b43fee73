import { posix } from 'node:path';
import { fillPath } from '@kwian/core/contract/common/route';
import { uploadRoutes } from '@kwian/core/contract/services/uploads';

export const urlOfUpload = (id: string): string =>
  fillPath(uploadRoutes.read, { id });

export const idOfUpload = (url: string): string => posix.basename(url);
