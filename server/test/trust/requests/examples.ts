import type { Route } from '@kwian/core/contract/common/route';
import type { Example, Maker } from './makers';
import { Stage } from './stage';

/** A route that is not here needs no input. */
const MAKERS: Record<string, Maker> = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('./areas/*.ts', { eager: true, import: 'examples' }),
  ),
);

/** A request that succeeds for whoever has the right to it, on things of the stage's owners. */
export const exampleOf = async (route: Route, stage: Stage): Promise<Example> =>
  MAKERS[`${route.area}.${route.name}`]?.(stage) ?? {};
