import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { getRevision, mergeEdit } from '../../src/platform/database/revisions';
import { startMarket } from '../support/testMarket';

const market = await startMarket();
afterAll(() => market.stop());
const { context } = market.server;

interface Lot {
  volumeT: number;
  note?: string;
}

/** Returns a function that edits a new subject as a handler would. */
function createSubject(current: Lot, subjectId = randomUUID()) {
  return (revision: number | undefined, edited: Lot) =>
    (current = mergeEdit(context, { subjectId, revision, current, edited }));
}

const createConflict = (name: string) =>
  expect.objectContaining({
    code: 'edit_conflict',
    reason: expect.objectContaining({ fields: { [name]: expect.anything() } }),
  });

it('merges an edit with later changes to other fields', () => {
  const edit = createSubject({ volumeT: 50 });
  edit(1, { volumeT: 40 });
  edit(2, { volumeT: 30 });
  expect(edit(1, { volumeT: 50, note: 'Dry' })).toEqual({
    volumeT: 30,
    note: 'Dry',
  });
});

it('merges the clearing of a field', () => {
  const edit = createSubject({ volumeT: 50, note: 'Dry' });
  edit(1, { volumeT: 30, note: 'Dry' });
  expect(edit(1, { volumeT: 50 })).toEqual({ volumeT: 30 });
});

it('refuses a conflict and names only its field', () => {
  const edit = createSubject({ volumeT: 50 });
  edit(1, { volumeT: 30 });
  expect(() => edit(1, { volumeT: 40, note: 'Dry' })).toThrow(
    createConflict('volumeT'),
  );
});

it('replaces every field if the edit has no revision', () => {
  const edit = createSubject({ volumeT: 50 });
  edit(1, { volumeT: 30, note: 'Dry' });
  expect(edit(undefined, { volumeT: 50 })).toEqual({ volumeT: 50 });
});

it('overwrites nothing from an unknown revision', () => {
  const edit = createSubject({ volumeT: 50 });
  expect(() => edit(9, { volumeT: 30 })).toThrow(createConflict('volumeT'));
});

it('keeps 50 revisions and goes on counting', () => {
  const subjectId = randomUUID();
  const edit = createSubject({ volumeT: 0 }, subjectId);
  market.store.transaction(() => {
    for (let revision = 1; revision <= 60; revision++)
      edit(revision, { volumeT: revision });
  });
  expect(getRevision(context, subjectId)).toBe(61);
  expect(
    market.store.all(
      'SELECT 1 FROM superseded_revisions WHERE subject_id = ?',
      subjectId,
    ),
  ).toHaveLength(50);
});
