import { z } from 'zod';

// The likeliest to do harm come first.
const ODD_TEXTS = [
  '\u0000 \ud800 \'); DROP TABLE bids; -- " % _ \\ \r\n=1+1',
  '🌾',
  '__proto__',
  '\u200b',
  '🌾'.repeat(6) + '1',
  '',
  '9'.repeat(39),
  '2027-02-30',
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00Z',
  '/uploads/none',
  '../kwian.db',
  'ก'.repeat(1001),
];

/** As JSON text, since some of these cannot be written from a value. */
export const ODD_JSON = [
  ...ODD_TEXTS.map(text => JSON.stringify(text)),
  ...'null true -0 -1 0.5 1e-7 5e-324 9007199254740991 1e21 1e999 [] [null] {}'.split(
    ' ',
  ),
  '{"__proto__":{"polluted":true},"toString":1,"length":1e9}',
  '['.repeat(10_000) + ']'.repeat(10_000),
];

const BAD_ENCODINGS = ['%', '%E0%B8', '%ED%A0%80', '%C0%AF'];

/** As they stand in an address. */
export const ODD_URL_PARTS = [
  ...ODD_TEXTS.map(text => encodeURIComponent(text.toWellFormed())),
  ...BAD_ENCODINGS,
  ...['1e999', '-1e999\n1e999', '0.5\n-1\n\u0000'].map(cursor =>
    Buffer.from(cursor).toString('base64url'),
  ),
];

type FieldPath = (string | number)[];

function pathsIn({ properties = {}, items, anyOf = [] }): FieldPath[] {
  const parts = [...Object.entries(properties), ...(items ? [[0, items]] : [])];
  return [
    ...anyOf.flatMap(pathsIn),
    ...parts.flatMap(([key, part]) =>
      [[], ...pathsIn(part)].map(rest => [key, ...rest]),
    ),
  ];
}

/** Every field that a schema takes, at any depth. */
export const fieldsOf = (schema: z.ZodType): FieldPath[] =>
  pathsIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));

const HOLE = 'the odd value goes here';

function withHole(whole: unknown, [key, ...rest]: FieldPath): unknown {
  if (key === undefined) return HOLE;
  const part = withHole(whole?.[key], rest);
  return key === 0 ? [part] : { ...(whole as object), [key]: part };
}

/** `body` as JSON text, with `json` in the place of one field. */
export const replacing = (body: unknown, field: FieldPath, json: string) =>
  JSON.stringify(withHole(body, field)).replace(`"${HOLE}"`, () => json);
