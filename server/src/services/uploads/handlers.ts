import { commonRefusals } from '@kwian/core/contract/common/refusal';
import {
  CHOSEN_UPLOAD_ID,
  getUploadUrl,
  uploadRoutes,
} from '@kwian/core/contract/services/uploads';
import { handle, type Handler } from '../../platform/http/handler';
import { readThumbnail, readUpload } from './read';
import { discardUpload } from './retention';
import { saveUpload } from './save';

export const uploadHandlers: Handler[] = [
  handle(
    uploadRoutes.create,
    async (context, { actor, file, recordKey }) => ({
      url: await saveUpload(context, actor, file, { onInsert: recordKey }),
    }),
    (_context, _call, uploadId) => ({ url: getUploadUrl(uploadId) }),
  ),
  handle(uploadRoutes.put, async (context, { actor, params: { id }, file }) => {
    if (!CHOSEN_UPLOAD_ID.test(id)) throw commonRefusals.not_found();
    return { url: await saveUpload(context, actor, file, { id }) };
  }),
  handle(uploadRoutes.read, (context, { actor, params }) =>
    readUpload(context, actor, params.id),
  ),
  handle(uploadRoutes.thumbnail, (context, { actor, params }) =>
    readThumbnail(context, actor, params.id),
  ),
  handle(uploadRoutes.discard, (context, { actor, params }) =>
    discardUpload(context, actor, params.id),
  ),
];
