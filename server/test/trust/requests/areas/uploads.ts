import { idOfUpload } from '../../../../src/services/uploads/urls';
import { photoForm, samplePhoto } from '../../../support/samples';
import { on, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           ok     POST /uploads
401     ok     404         404     404          ok     GET /uploads/:id
`;

export const examples: Record<string, Maker> = {
  'uploads.create': async () => ({ body: photoForm(await samplePhoto()) }),
  'uploads.read': on(async ({ market, buyer }) => ({
    id: idOfUpload(await market.photo(buyer)),
  })),
};
