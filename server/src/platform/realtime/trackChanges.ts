import type { Area } from '@kwian/core/contract/common/route';
import type { Store } from '../database/store';
import { CHANGE_RULES, type ChangeRule } from './changeRules';
import type { Publisher } from './publisher';

const OPERATIONS = [
  { name: 'INSERT', rowAlias: 'NEW' },
  { name: 'UPDATE', rowAlias: 'NEW' },
  { name: 'DELETE', rowAlias: 'OLD' },
];

/** Returns the statement that handles one change, given its room, area and id as SQL values. */
type BuildStatement = (values: string) => string;

function buildTriggers(
  { table, columns, targets }: ChangeRule,
  index: number,
  buildStatement: BuildStatement,
): string[] {
  const body = targets
    .map(([room, area, id = 'NULL']) =>
      buildStatement(`${room}, '${area}', ${id}`),
    )
    .join(' ');
  const hasChanged = columns
    ?.split(', ')
    .map(column => `OLD.${column} IS NOT NEW.${column}`)
    .join(' OR ');
  return OPERATIONS.filter(({ name }) => !columns || name === 'UPDATE').map(
    ({ name, rowAlias }) =>
      `CREATE TEMP TRIGGER track_${index}_${name}
       AFTER ${name} ${columns ? `OF ${columns}` : ''} ON ${table} WHEN ${hasChanged ?? 'TRUE'}
       BEGIN ${body.replaceAll('row.', `${rowAlias}.`)} END`,
  );
}

export function createChangeTriggers(
  store: Store,
  buildStatement: BuildStatement,
): void {
  const triggers = CHANGE_RULES.flatMap((rule, index) =>
    buildTriggers(rule, index, buildStatement),
  );
  store.db.exec(triggers.join(';'));
}

/**
 * Derives `data:changed` from the rows that this connection writes, so that no command can
 * omit it. The triggers are temporary: the database file and other processes never see them.
 */
export function trackChanges(store: Store, publisher: Publisher): void {
  store.db.function('publish_change', (room, area, id) =>
    publisher.publishChange(room as string, {
      area: area as Area,
      id: (id as string | null) ?? undefined,
    }),
  );
  createChangeTriggers(store, values => `SELECT publish_change(${values});`);
}
