import type { Route, RouteInput } from '@kwian/core/contract/common/route';
import { at } from '../../offers/terms';
import { Stage } from './stage';

export type Example = RouteInput<Route>;
export type Maker = (stage: Stage) => Example | Promise<Example>;

export const reason = 'Too wet to mill';

export const sending =
  (body: object): Maker =>
  () => ({ body });
export const on =
  (
    make: (stage: Stage) => { id: string } | Promise<{ id: string }>,
    body?: object,
  ): Maker =>
  async stage => ({ ...at(await make(stage)), body });
export const onLiveAuction = (body?: object) =>
  on(stage => stage.liveAuction(), body);
