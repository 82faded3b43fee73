import { randomUUID } from 'node:crypto';
import { getUploadId } from '@kwian/core/contract/services/uploads';
import { photoForm, samplePhoto } from '../../../support/samples';
import { on, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           ok     POST /uploads
401     ok     404         404     404          ok     GET /uploads/:id
401     ok     ok          ok      ok           ok     PUT /uploads/:id
401     ok     404         404     404          ok     GET /uploads/:id/thumbnail
401     ok     ok          ok      ok           ok     DELETE /uploads/:id
`;

const onBuyersUpload = on(async ({ market, buyer }) => ({
  id: getUploadId(await market.photo(buyer)),
}));

export const examples: Record<string, Maker> = {
  'uploads.create': async () => ({ body: photoForm(await samplePhoto()) }),
  'uploads.put': async () => ({
    params: { id: `photo-${randomUUID()}` },
    body: photoForm(await samplePhoto()),
  }),
  'uploads.read': onBuyersUpload,
  'uploads.thumbnail': onBuyersUpload,
  'uploads.discard': onBuyersUpload,
};
