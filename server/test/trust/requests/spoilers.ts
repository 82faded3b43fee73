import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import { Refusal } from '@kwian/core/contract/common/refusal';
import type { Route } from '@kwian/core/contract/common/route';
import type { z } from 'zod';
import { fieldsOf, ODD_JSON, ODD_URL_PARTS, replacing } from './oddInput';
import type { Spoiler } from './prober';

type Labelled = Generator<[label: string, Spoiler]>;

const TAKEN_PER_FIELD = 3;

const multipart = (head: string, end = '--x--') => ({
  headers: { 'content-type': 'multipart/form-data; boundary=x' },
  body: `--x\r\nContent-Disposition: form-data; ${head}\r\n\r\nbytes\r\n${end}`,
});

const ODD_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '{"__proto__":{"polluted":1}}'].map(
    body => ({ body }),
  ),
  { headers: { 'content-type': 'multipart/form-data' }, body: '-' },
  multipart('name="file"; filename="a.jpg"'),
  multipart('name="file"; filename="a.jpg"', ''),
  multipart('name=""; filename="../a"'),
  multipart('name=""'),
  multipart('name="a[__proto__][4294967294]"'),
];

const ODD_HEADERS = [
  { 'idempotency-key': 'k'.repeat(129) },
  {
    'idempotency-key': 'é\t%00',
    'x-forwarded-for': 'fe80::1%x',
    cookie: '%; =; device=%',
  },
  { authorization: 'Bearer e30.e30.' },
];

function* oddParams({ path }: Route): Labelled {
  for (const spoiled of path.match(/(?<=:)\w+/g) ?? []) {
    for (const odd of ODD_URL_PARTS.filter(Boolean)) {
      const fill = params =>
        path.replace(/:(\w+)/g, (_, name) =>
          name === spoiled ? odd : params[name],
        );
      yield [`:${spoiled} = ${odd}`, ({ params }) => ({ path: fill(params) })];
    }
  }
}

function* oddQueries({ query }: Route): Labelled {
  for (const [name] of query ? fieldsOf(query) : []) {
    const others = ({ [name]: _, ...rest } = {}) => new URLSearchParams(rest);
    const endings = [
      ...ODD_URL_PARTS.map(odd => `=${odd}`),
      `=1&${name}=2`,
      '[__proto__]=1',
    ];
    for (const odd of endings.map(ending => name + ending)) {
      yield [
        `?${odd}`,
        example => ({ query: `${others(example.query)}&${odd}` }),
      ];
    }
  }
}

/** What a schema makes of a body. It throws if the schema itself does. */
function verdictOn(schema: z.ZodType, json: string) {
  try {
    parseOrRefuse(schema, JSON.parse(json));
    return 'taken';
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return JSON.stringify(error.reason);
  }
}

/** Each field's schema meets every value. Each way of refusing is sent, and the first few that it takes. */
function* oddFields({ body: schema }: Route, sample: unknown): Labelled {
  for (const field of schema ? fieldsOf(schema) : []) {
    const verdicts: string[] = [];
    for (const odd of ODD_JSON) {
      const verdict = verdictOn(schema, replacing(sample, field, odd));
      const alike = verdicts.filter(earlier => earlier === verdict).length;
      if (alike >= (verdict === 'taken' ? TAKEN_PER_FIELD : 1)) continue;
      verdicts.push(verdict);
      yield [
        `${field.join('.')} = ${odd}`,
        ({ body }) => ({ body: replacing(body, field, odd) }),
      ];
    }
  }
}

/** Every way to spoil a request, found from the route's own path and schemas. */
export function* spoilersOf(route: Route, sampleBody: unknown): Labelled {
  for (const headers of ODD_HEADERS)
    yield [JSON.stringify(headers), () => ({ headers })];
  if (route.body || route.accepts) {
    for (const odd of ODD_BODIES) yield [`body ${odd.body}`, () => odd];
  }
  yield* oddParams(route);
  yield* oddQueries(route);
  yield* oddFields(route, sampleBody);
}
