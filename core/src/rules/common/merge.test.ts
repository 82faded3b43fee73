import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSameValue, mergeChanges } from './merge';

const base = { volumeT: 50, note: '', photoUrls: ['a'], lat: 15, lng: 104 };

test('changes to different fields merge', () => {
  expect(
    mergeChanges({
      base,
      mine: { ...base, note: 'Dry' },
      theirs: { ...base, volumeT: 30, photoUrls: ['a', 'b'] },
    }),
  ).toEqual({
    merged: { ...base, note: 'Dry', volumeT: 30, photoUrls: ['a', 'b'] },
    conflicts: [],
  });
});

test('different changes to one field conflict', () => {
  expect(
    mergeChanges({
      base,
      mine: { ...base, volumeT: 40 },
      theirs: { ...base, volumeT: 30 },
    }),
  ).toEqual({ merged: { ...base, volumeT: 40 }, conflicts: ['volumeT'] });
});

test('the same change on both sides is no conflict', () => {
  const edited = { ...base, volumeT: 30 };
  expect(
    mergeChanges({ base, mine: edited, theirs: edited }).conflicts,
  ).toEqual([]);
});

test('the fields of a group are never taken from different sides', () => {
  expect(
    mergeChanges({
      base,
      mine: { ...base, lat: 16 },
      theirs: { ...base, lng: 100 },
      groups: [['lat', 'lng']],
    }),
  ).toEqual({ merged: { ...base, lat: 16 }, conflicts: ['lat', 'lng'] });
});

test('without a base, every difference conflicts', () => {
  const theirs = { ...base, volumeT: 30 };
  expect(
    mergeChanges({ base: undefined, mine: base, theirs }).conflicts,
  ).toEqual(['volumeT']);
});

test('a field that they removed stays removed', () => {
  const withNote: { note?: string } = { note: 'Dry' };
  expect(
    mergeChanges({ base: withNote, mine: withNote, theirs: {} }).merged,
  ).toEqual({});
});

test('a merge without conflicts is the same from either side', () => {
  const values = fc.record({ a: fc.nat(2), b: fc.nat(2), c: fc.nat(2) });
  fc.assert(
    fc.property(values, values, values, (start, one, other) => {
      const groups = [['a', 'b']] as const;
      const merge = mergeChanges({
        base: start,
        mine: one,
        theirs: other,
        groups,
      });
      fc.pre(merge.conflicts.length === 0);
      expect(
        mergeChanges({ base: start, mine: other, theirs: one, groups }),
      ).toEqual(merge);
    }),
    { seed: 1 },
  );
});

test.each([
  [{ a: 1, b: 2 }, { b: 2, a: 1 }, true],
  [{ a: 1, b: null }, { a: 1 }, true],
  [{ a: '' }, undefined, true],
  ['', null, true],
  [[], undefined, true],
  [0, null, false],
  [false, null, false],
  [['a', 'b'], ['b', 'a'], false],
])('%j is the same value as %j: %s', (a, b, expected) => {
  expect(isSameValue(a, b)).toBe(expected);
});
