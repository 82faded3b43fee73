import { expect, test } from 'vitest';
import { loginSchema } from '../members/auth';
import { email, optional, text } from './fields';
import { parseOrRefuse } from './issues';

const note = text(1, 100);

test.each([
  '\u200B',
  '\u2063',
  '\u00AD',
  '\u061C',
  '\u2066',
  '\u3164',
  '\uFE0F',
  '\uFEFF',
  '\u{E0041}',
  '\0',
])(
  'the invisible character %j is removed from an e-mail address',
  invisible => {
    expect(
      email.parse(`${invisible} som${invisible}@example.com${invisible}`),
    ).toBe('som@example.com');
  },
);

test('text of only invisible characters is refused as empty', () => {
  expect(() => parseOrRefuse(note, '\u200B \u200B')).toThrow('Fill this in');
});

test('an optional field of only invisible characters is absent', () => {
  expect(optional(note).parse('\u200B\u2063')).toBeUndefined();
});

test.each(['น้ำยางสด ที่นี่ ผู้ใหญ่ ๒๕๗๐ ฯลฯ', 'ข้าวใหม่\n\n\tรับเอง', '👨🏽‍🌾 ❤️'])(
  '%j is kept as typed',
  typed => {
    expect(note.parse(typed)).toBe(typed);
  },
);

test('every kind of line break becomes a line feed', () => {
  expect(note.parse('a\r\nb\rc\u2028d\ve')).toBe('a\nb\nc\nd\ne');
});

test('a password is kept as typed', () => {
  const password = ' \u200Bรหัส๑๒๓\u2063 ';
  expect(
    loginSchema.parse({ email: 'som@example.com', password }).password,
  ).toBe(password);
});
