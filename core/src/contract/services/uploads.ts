import { z } from 'zod';
import { DAY_MS } from '../../limits';
import { defineRoutes, fillPath, ROLES } from '../common/route';

/** Room for an uncompressed phone photo; the server stores it within the photo limits. */
export const MAX_UPLOAD_BYTES = 10_000_000;
export const MAX_UPLOAD_PIXELS = 52_000_000;
export const MAX_UNATTACHED_UPLOADS = 200;
export const UNATTACHED_UPLOAD_TTL_MS = 30 * DAY_MS;
/** Five of them, with their headers, stay under 100 KB. */
export const MAX_THUMBNAIL_BYTES = 16_000;

/** The prefix keeps a caller's ids apart from those that the server generates. */
export const CHOSEN_UPLOAD_ID_PREFIX = 'photo-';
export const CHOSEN_UPLOAD_ID = new RegExp(
  `^${CHOSEN_UPLOAD_ID_PREFIX}[a-z0-9-]{16,58}$`,
);

const upload = z.object({ url: z.string() });

export const uploadRoutes = defineRoutes('uploads', {
  create: {
    method: 'POST',
    path: '/uploads',
    summary:
      'Upload a JPEG, PNG or WebP photo; unless attached, it lasts 30 days',
    access: ROLES,
    accepts: 'multipart/form-data',
    response: upload,
    creates: true,
  },
  put: {
    method: 'PUT',
    path: '/uploads/:id',
    summary:
      'Upload a photo under an id of your own: "photo-" and 16 to 58 of a-z, 0-9 and "-". A repeat keeps the first photo',
    access: ROLES,
    accepts: 'multipart/form-data',
    response: upload,
  },
  read: {
    method: 'GET',
    path: '/uploads/:id',
    summary: 'A photo, for those entitled to it',
    access: ROLES,
    produces: 'image/jpeg',
  },
  thumbnail: {
    method: 'GET',
    path: '/uploads/:id/thumbnail',
    summary: 'A square of at most 16 KB; an ID or a document has none',
    access: ROLES,
    produces: 'image/jpeg',
  },
  discard: {
    method: 'DELETE',
    path: '/uploads/:id',
    summary:
      'Delete an upload of yours that was never attached; any other is left as it is',
    access: ROLES,
  },
});

export const getUploadUrl = (id: string): string =>
  fillPath(uploadRoutes.read, { id });

export const getUploadId = (url: string): string =>
  url.slice(url.lastIndexOf('/') + 1);
