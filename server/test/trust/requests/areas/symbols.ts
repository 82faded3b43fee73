import { at } from '../../../offers/terms';
import { on, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           ok     GET /symbols
401     ok     ok          ok      ok           ok     GET /symbols/:id
401     403    403         ok      404          ok     PUT /symbols/:id
401     ok     ok          403     403          403    PUT /follows/:symbolId
401     ok     ok          403     403          403    DELETE /follows/:symbolId
401     403    403         ok      ok           403    POST /coop/symbols
401     403    403         ok      ok           403    POST /coop/symbols/advice
401     403    403         403     403          ok     POST /admin/symbols/:id/retire
`;

const onSymbol: Maker = ({ symbolId }) => ({ params: { symbolId } });

export const examples: Record<string, Maker> = {
  'symbols.get': on(stage => stage.symbol()),
  'symbols.retire': on(stage => stage.symbol()),
  'symbols.follow': onSymbol,
  'symbols.unfollow': onSymbol,
  'symbols.advise': stage => ({ body: stage.definition() }),
  'symbols.create': stage => ({ body: stage.definition() }),
  'symbols.revise': async stage => ({
    ...at(await stage.symbol()),
    body: stage.definition(),
  }),
};
