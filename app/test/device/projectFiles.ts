import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const getAppPath = (...path: string[]) =>
  join(__dirname, '../..', ...path);

export const readAppFile = (...path: string[]) =>
  readFileSync(getAppPath(...path), 'utf8');

/** The first capture group of each match. */
export const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);
