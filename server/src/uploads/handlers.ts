import { uploadRoutes } from '@kwian/core/contract/uploads';
import { handle, type Handler } from '../http/handler';
import { readUpload } from './read';
import { saveUpload } from './save';

export const uploadHandlers: Handler[] = [
  handle(uploadRoutes.create, async (market, { actor, file }) => ({
    url: await saveUpload(market, actor, file),
  })),
  handle(uploadRoutes.read, (market, { actor, params }) =>
    readUpload(market, actor, params.id),
  ),
];
