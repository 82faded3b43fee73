import type { Route } from '@kwian/core/contract/common/route';

// Written from what each role is meant to do, and never from a route's own `access`.
// Whatever a request names belongs to `buyer`, or to the cooperative of `seller`.
const TABLES = import.meta.glob<string>('./areas/*.ts', {
  eager: true,
  import: 'access',
});

type Outcomes = Record<string, string>;

function parseTable(table: string): [string, Outcomes][] {
  const [heading, ...rows] = table
    .trim()
    .split(/\n+/)
    .map(line => line.split(/ {2,}/));
  const callers = heading.slice(0, -1);
  return rows.map(cells => [
    cells.at(-1),
    Object.fromEntries(
      callers.map((caller, column) => [caller, cells[column]]),
    ),
  ]);
}

/** For each route, what each caller gets: "ok", or the status of the refusal. */
export const ACCESS: Record<string, Outcomes> = Object.fromEntries(
  Object.values(TABLES).flatMap(parseTable),
);

export const labelOf = ({ method, path }: Route) => `${method} ${path}`;
