import { uploadRoutes } from '@kwian/core/contract/services/uploads';
import { handle, type Handler } from '../../platform/http/handler';
import { readUpload } from './read';
import { saveUpload } from './save';

export const uploadHandlers: Handler[] = [
  handle(uploadRoutes.create, async (context, { actor, file }) => ({
    url: await saveUpload(context, actor, file),
  })),
  handle(uploadRoutes.read, (context, { actor, params }) =>
    readUpload(context, actor, params.id),
  ),
];
