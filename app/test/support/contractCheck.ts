import { afterEach, expect } from '@jest/globals';
import { z } from 'zod';

const breaches: string[] = [];

export const takeBreaches = (): string[] => breaches.splice(0);

// A screen would swallow a thrown error as a failed request, so a breach fails the test afterwards.
afterEach(() => expect(takeBreaches()).toEqual([]));

/** The value as it would arrive over the wire. The test fails if the contract does not allow it. */
export function checked<Value>(
  name: string,
  schema: z.ZodType,
  value: Value,
): Value {
  const json = JSON.parse(JSON.stringify(value)) as Value;
  const { error } = schema.safeParse(json);
  if (error) breaches.push(`${name}: ${z.prettifyError(error)}`);
  return json;
}
