import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { id } from '@kwian/core/contract/common/fields';
import { refusalSchema } from '@kwian/core/contract/common/refusal';
import {
  takesIdempotencyKey,
  type Route,
} from '@kwian/core/contract/common/route';
import { REFUSAL_CODES } from '@kwian/core/contract/refusals/codes';
import { allRoutes } from '@kwian/core/contract/routes';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '@kwian/core/contract/services/system';
import { z } from 'zod';
import { version } from '../../../package.json';
import { successStatus } from '../http/respond';

const PATH_PARAM = /:(\w+)/g;
const JSON_TYPE = 'application/json';

const bytes = z.string().meta({ format: 'binary' });
const refusal = refusalSchema
  .extend({ code: z.enum(REFUSAL_CODES) })
  .meta({ id: 'Refusal' });
const idempotencyHeader = z.object({
  'Idempotency-Key': z.string().max(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

function requestOf(route: Route): RouteConfig['request'] {
  const params = route.path.match(PATH_PARAM) ?? [];
  const schema = route.accepts ? z.object({ file: bytes }) : route.body;
  return {
    params: z.object(
      Object.fromEntries(params.map(name => [name.slice(1), id])),
    ),
    query: route.query,
    headers: takesIdempotencyKey(route) ? idempotencyHeader : undefined,
    body: schema && {
      required: !schema.safeParse({}).success,
      content: { [route.accepts ?? JSON_TYPE]: { schema } },
    },
  };
}

function responsesOf(route: Route): RouteConfig['responses'] {
  const schema = route.produces ? bytes : route.response;
  return {
    [successStatus(route)]: {
      description: 'Done',
      content: schema && { [route.produces ?? JSON_TYPE]: { schema } },
    },
    default: {
      description: 'A refusal, worded in the Accept-Language (th or en)',
      content: { [JSON_TYPE]: { schema: refusal } },
    },
  };
}

const operationOf = (route: Route): RouteConfig => ({
  method: route.method.toLowerCase() as Lowercase<Route['method']>,
  path: route.path.replace(PATH_PARAM, '{$1}'),
  operationId: `${route.area}.${route.name}`,
  tags: [route.area],
  summary: route.summary,
  ...(route.access !== 'public' && {
    security: [{ bearer: [] }],
    description: `Roles: ${route.access.join(', ')}`,
  }),
  request: requestOf(route),
  responses: responsesOf(route),
});

/** The OpenAPI 3.1 document of every route in the contract. */
export const openApiDocument = (): ReturnType<
  OpenApiGeneratorV31['generateDocument']
> =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...allRoutes.map(route => ({
      type: 'route' as const,
      route: operationOf(route),
    })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Kwian', version } });
