import { z } from 'zod';
import { defineRoutes, ROLES } from '../common/route';

/** Room for an uncompressed phone photo; the server stores it within the photo limits. */
export const MAX_UPLOAD_BYTES = 10_000_000;
export const MAX_UPLOAD_PIXELS = 52_000_000;

export const uploadRoutes = defineRoutes('uploads', {
  create: {
    method: 'POST',
    path: '/uploads',
    summary:
      'Upload a JPEG, PNG or WebP photo; unless attached, it lasts 30 days',
    access: ROLES,
    accepts: 'multipart/form-data',
    response: z.object({ url: z.string() }),
    creates: true,
  },
  read: {
    method: 'GET',
    path: '/uploads/:id',
    summary: 'A photo, for those entitled to it',
    access: ROLES,
    produces: 'image/jpeg',
  },
});
